import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { formatXmltvTime } from '../../../../../dev/fakes/media/guide';
import { createChannel } from '../../../../../dev/testing/channels';
import { startTestBackend } from '../../../../../dev/testing/testBackend';
import { parseXmltvTime } from './xmltv';

const backend = await startTestBackend();
const admin = await backend.createStaff('admin');
const viewer = await backend.createSubscriber();
const channel = await createChannel(backend);
const midnightMs = new Date().setUTCHours(0, 0, 0, 0);

/** "25:15" is tomorrow's 01:15 in UTC. */
function formatTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return formatXmltvTime(midnightMs + (hours * 60 + minutes) * 60_000);
}

function formatEntry(title, start, stop, xmltvId = channel.xmltvId) {
  const stopAttribute = stop ? `stop="${formatTime(stop)}"` : '';
  return `<programme channel="${xmltvId}" start="${formatTime(start)}" ${stopAttribute}>\n<title>${title}</title></programme>\n`;
}

const formatFile = (...entries) => `<tv>\n${entries.join('')}</tv>\n`;

async function importFile(content) {
  return (await admin.api.post('/staff/epg-imports', new Blob([content]))).body;
}

async function readGuide() {
  const { body } = await viewer.api.get(`/channels/${channel.id}/programmes`);
  return body.items.map(
    ({ startsAt, endsAt, title }) =>
      `${startsAt.slice(11, 16)}-${endsAt.slice(11, 16)} ${title}`,
  );
}

const NEWS_FILE = formatFile(formatEntry('Мир', '20:00', '21:00'));
const WINDOWS_1251_FILE = NEWS_FILE.replace('Мир', '\xcc\xe8\xf0');

beforeEach(() => backend.runSql('delete from programmes'));

test.each([
  ['gzip', gzipSync(NEWS_FILE)],
  ['a byte order mark and CRLF', `\ufeff${NEWS_FILE.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\ufeff${NEWS_FILE}`, 'utf16le')],
  [
    'windows-1251',
    Buffer.from(
      `<?xml version="1.0" encoding="windows-1251"?>${WINDOWS_1251_FILE}`,
      'latin1',
    ),
  ],
  [
    'CDATA, an entity and U+0000',
    NEWS_FILE.replace('Мир', ' <![CDATA[М]]>&#1080;р\0 '),
  ],
  [
    'a second title',
    NEWS_FILE.replace('</title>', '</title><title>World</title>'),
  ],
])('reads a file with %s', async (_form, content) => {
  expect(await importFile(content)).toMatchObject({
    failureReason: null,
    programmeCount: 1,
  });
  expect(await readGuide()).toEqual(['20:00-21:00 Мир']);
});

test.each([
  ['empty', '<tv/>'],
  ['not_xmltv', ''],
  [
    'not_xmltv',
    `<!DOCTYPE html><html>${'Bad Gateway '.repeat(200_000)}</html>`,
  ],
  ['truncated', `<tv>${formatEntry('Film', '20:00', '22:00')}`],
  ['truncated', gzipSync(NEWS_FILE).subarray(0, 60)],
  ['invalid_encoding', Buffer.from(WINDOWS_1251_FILE, 'latin1')],
  ['all_skipped', formatFile(formatEntry('Film', '20:00', '22:00', 'other'))],
])(
  'keeps the guide after a file that is %s',
  async (failureReason, content) => {
    await importFile(NEWS_FILE);
    expect(await importFile(content)).toMatchObject({ failureReason });
    expect(await readGuide()).toEqual(['20:00-21:00 Мир']);
  },
);

test('a reimport moves a programme and keeps the hours that it omits', async () => {
  await importFile(
    formatFile(
      formatEntry('Quiz', '09:00', '10:00'),
      formatEntry('Film', '20:00', '21:00'),
    ),
  );
  await importFile(formatFile(formatEntry('Film', '20:15', '21:15')));
  expect(await readGuide()).toEqual(['09:00-10:00 Quiz', '20:15-21:15 Film']);
});

test('ends a programme at the next start, and reports what it skipped', async () => {
  const report = await importFile(
    formatFile(
      formatEntry('Night', '25:15', '26:00'),
      formatEntry('Overlap', '22:00', '23:45'),
      formatEntry('Film', '23:25'),
      formatEntry('Duplicate', '23:25'),
      formatEntry('Last', '26:00'),
      formatEntry('Reversed', '12:00', '11:00'),
      formatEntry(' ', '13:00', '14:00'),
      formatEntry('Old', '-300:00', '-299:00'),
      formatEntry('Foreign', '20:00', '21:00', 'other.tv'),
    ),
  );
  expect(await readGuide()).toEqual([
    '22:00-23:25 Overlap',
    '23:25-01:15 Film',
    '01:15-02:00 Night',
  ]);
  expect(report.unknownXmltvIds).toEqual(['other.tv']);
  expect(report.skippedCounts).toEqual({
    duplicate: 1,
    missing_stop: 1,
    invalid_time: 1,
    missing_title: 1,
    expired: 1,
    unknown_channel: 1,
  });
});

test('concurrent imports leave no overlap', async () => {
  await Promise.all(
    ['20:00', '20:15', '20:30'].map(start =>
      importFile(formatFile(formatEntry('Film', start, '22:00'))),
    ),
  );
  expect(await readGuide()).toHaveLength(1);
});

test('reports a provider that is down', async () => {
  backend.fakes.media.faultMode = 'error';
  const { body } = await admin.api.post('/staff/epg-imports/download', {});
  expect(body).toMatchObject({ source: 'url', failureReason: 'unreadable' });
});

test.each([
  ['202503042000', '2025-03-04T20:00Z'],
  ['20250304200030 +0300', '2025-03-04T17:00:30Z'],
  ['20250304200000-03:30', '2025-03-04T23:30Z'],
  ['20250704200000 BST', '2025-07-04T19:00Z'],
  ['20250231200000', 'invalid'],
  ['20250304206100', 'invalid'],
  ['20250304200000 IST', 'invalid'],
  ['', 'invalid'],
])('parses the time %j as %s', (text, expectedInstant) => {
  expect(parseXmltvTime(text)).toBe(Date.parse(expectedInstant));
});

test('parses every time that it formats', () => {
  fc.assert(
    fc.property(fc.nat(), seconds => {
      expect(parseXmltvTime(formatXmltvTime(seconds * 1000))).toBe(
        seconds * 1000,
      );
    }),
  );
});
