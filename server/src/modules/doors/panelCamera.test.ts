import { expect, test } from 'vitest';
import { getIntercom } from '../../../../dev/testing/doors';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { findIntercomSourceUrl } from './panelCamera';

const CAMERA_PASSWORD = 'camera-secret';
const SOURCE_URL = `rtsp://admin:${CAMERA_PASSWORD}@panel.example/stream?channel=1`;

const backend = await startTestBackend();
const { api } = await backend.createStaff('admin');

async function createPanel() {
  const { id } = await getIntercom(await backend.createSubscriber());
  const path = `/staff/intercoms/${id}`;
  const { body: panel } = await api.get(path);
  return {
    panel,
    path,
    updatePanel: async changes =>
      (await api.put(path, { ...panel, ...changes })).body,
    getSourceUrl: () => findIntercomSourceUrl(backend.context, id),
  };
}

async function expectSecretPassword(responseBodies) {
  expect(
    JSON.stringify([
      responseBodies,
      await backend.runSql('table intercoms'),
      await backend.runSql('table audit_entries'),
      backend.logLines,
    ]),
  ).not.toContain(CAMERA_PASSWORD);
}

test('a camera address outlasts an update, is never readable, and can be removed', async () => {
  const { panel, path, updatePanel, getSourceUrl } = await createPanel();
  expect(panel.hasSourceUrl).toBe(false);

  const records = [
    await updatePanel({ sourceUrl: ` ${SOURCE_URL}\n` }),
    await updatePanel({ sourceUrl: null }),
  ];
  expect(records.map(record => record.hasSourceUrl)).toEqual([true, true]);
  expect(await getSourceUrl()).toBe(SOURCE_URL);
  await expectSecretPassword(records);

  await api.post(`${path}/remove-camera`);
  expect(await getSourceUrl()).toBeNull();
});

test.each(['https://panel.example/a.m3u8', 'panel.example', 'rtsp://a b/'])(
  'sourceUrl=%s is refused',
  async sourceUrl => {
    const { updatePanel } = await createPanel();
    expect((await updatePanel({ sourceUrl })).errors[0].field).toBe(
      'sourceUrl',
    );
  },
);

test('an address that cannot be decrypted counts as absent', async () => {
  const { panel, getSourceUrl } = await createPanel();
  await backend.runSql(
    'update intercoms set encrypted_source_url = encrypted_password where id = $1',
    [panel.id],
  );
  expect(await getSourceUrl()).toBeNull();
});

test('an import sets the address, and a repeat or a blank cell keeps it', async () => {
  const { panel, getSourceUrl } = await createPanel();
  const columns =
    'complexName;buildingAddress;entranceName;name;model;url;username';
  const cells = columns.replaceAll(/\w+/g, column => panel[column]);
  const reports = [];
  for (const sourceUrl of ['', SOURCE_URL, SOURCE_URL, '']) {
    const file = new Blob([`${columns};Stream address\n${cells};${sourceUrl}`]);
    reports.push(
      (await api.post('/staff/imports/intercoms/import', file)).body,
    );
  }

  expect(reports.map(report => report.unchangedRowCount)).toEqual([1, 0, 1, 1]);
  expect(await getSourceUrl()).toBe(SOURCE_URL);
  await expectSecretPassword(reports);
});
