import { once } from 'node:events';
import { appendFile, readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { expect, test } from '@playwright/test';
import { findFreePort } from '../../dev/freePort';
import {
  createKannelGateway,
  kannelConfigSchema,
} from '../../server/src/integrations/sms/kannel';
import { createCleanupStack } from './support/cleanup';
import { type Program, renderDeployFile } from './support/programs';

const FAKESMSC_PATH = '/usr/lib/kannel/test/fakesmsc';
const SMS_PASSWORD = 'sendsms p&ssword';

const { addCleanup, createTemporaryDirectory, startScopedProgram } =
  createCleanupStack();

let logDirectory: string;
let sendsmsPort: number;
let smsCentre: Program;
let smppRequests = '';

test.beforeAll(async () => {
  // The SMPP bind gets no reply, so Kannel routes every message to fakesmsc.
  const smppServer = createServer(socket =>
    socket.on('data', data => (smppRequests += data)).on('error', () => {}),
  ).listen(0, '127.0.0.1');
  await once(smppServer, 'listening');
  addCleanup(() => smppServer.close());

  logDirectory = await createTemporaryDirectory();
  sendsmsPort = await findFreePort();
  const fakePort = String(await findFreePort());
  const configPath = await renderDeployFile(
    'kannel/kannel.conf',
    logDirectory,
    {
      ADMIN_PORT: String(await findFreePort()),
      ADMIN_PASSWORD: 'admin-password',
      SMSBOX_PORT: String(await findFreePort()),
      SENDSMS_PORT: String(sendsmsPort),
      SMS_PASSWORD,
      LOG_DIRECTORY: logDirectory,
      SPOOL_DIRECTORY: await createTemporaryDirectory(),
      SMPP_HOST: '127.0.0.1',
      SMPP_PORT: String(smppServer.address().port),
      SMPP_USERNAME: 'esme',
      SMPP_PASSWORD: 'secret',
    },
  );
  await appendFile(
    configPath,
    `\ngroup = smsc\nsmsc = fake\nour-host = 127.0.0.1\nport = ${fakePort}\n`,
  );

  const bearerbox = startScopedProgram('bearerbox', [configPath]);
  await bearerbox.waitForOutput(/Start-up done/);
  smsCentre = startScopedProgram(FAKESMSC_PATH, [
    ...['-H', '127.0.0.1', '-r', fakePort],
    ...['-m', '0', '1 2 text unused'],
  ]);
  await bearerbox.waitForOutput(/Fakesmsc client connected/);
  await startScopedProgram('smsbox', [configPath]).waitForOutput(
    /Connected to bearerbox/,
  );
});

function sendSms(phone: string, text: string, password = SMS_PASSWORD) {
  const config = kannelConfigSchema.parse({
    SMS_URL: `http://127.0.0.1:${sendsmsPort}`,
    SMS_USERNAME: 'domivo',
    SMS_PASSWORD: password,
    SMS_SENDER: 'Domivo',
  });
  return createKannelGateway(config).sendSms(phone, text);
}

/** Joins the parts to `phone`. fakesmsc prints all but plain text URL-encoded. */
function readReceivedText(phone: string, encoding: string) {
  const linePattern = new RegExp(
    `<Domivo \\${phone} (text|ucs-2|udh \\S+ data) (.*)>$`,
    'gm',
  );
  const parts = [...smsCentre.getOutput().matchAll(linePattern)].map(
    ([, type, data]) =>
      type === 'text' ? Buffer.from(data) : unescapeBuffer(data, true),
  );
  return new TextDecoder(encoding).decode(Buffer.concat(parts));
}

[
  ['Latin', 'utf-8', 'Your code: 482913. 100% + "free" & a@b_c [ok]?'],
  ['Cyrillic', 'utf-16be', 'Ваш код: 482913. Счёт № 7 — 350 ₽ 👍'],
  ['long Latin', 'utf-8', 'The water is off from 9:00 to 18:00.'.repeat(28)],
  ['long Cyrillic', 'utf-16be', 'Воду отключат с 9:00 до 18:00.'.repeat(34)],
].forEach(([textKind, encoding, text], index) => {
  test(`Kannel delivers ${textKind} text unchanged`, async () => {
    const phone = `+7900123456${index}`;
    await sendSms(phone, text);
    await expect.poll(() => readReceivedText(phone, encoding)).toBe(text);
  });
});

test('Kannel refuses a wrong password', async () => {
  await expect(sendSms('+79001234570', 'Text', 'wrong')).rejects.toThrow(
    'status=403',
  );
});

test('Kannel binds to the SMS centre with the SMPP credentials', async () => {
  await expect.poll(() => smppRequests).toContain('esme\0secret\0');
});

test('the log files of Kannel hold no code and no phone', async () => {
  const phone = '+79001234571';
  await sendSms(phone, 'Code 73914628');
  await expect.poll(() => readReceivedText(phone, 'utf-8')).not.toBe('');

  for (const fileName of ['bearerbox.log', 'smsbox.log']) {
    expect(
      await readFile(path.join(logDirectory, fileName), 'utf8'),
    ).not.toMatch(/73914628|9001234571/);
  }
});
