import { expect, test } from 'vitest';
import { startStubServer } from '../../../../dev/fakes/testServers';
import { collectPages } from './collectPages';
import { listPages } from './tmForumClient';
import { tmForumConfigSchema } from './tmForumConfig';

const ROWS = Array.from({ length: 5 }, (_, index) => ({ id: String(index) }));

async function listRows(getReply) {
  const { url, requests } = await startStubServer(({ query }) =>
    getReply(Number(query.offset)),
  );
  const config = tmForumConfigSchema.parse({
    BILLING_URL: url,
    BILLING_CREDENTIAL: 'key',
  });
  const rows = await collectPages(listPages(config, 'product', {}));
  return { rows, offsets: requests.map(({ query }) => Number(query.offset)) };
}

test.each([
  [200, { 'X-Total-Count': 5 }, [0, 2, 4]],
  [206, { 'X-Total-Count': 5 }, [0, 2, 4]],
  [200, {}, [0, 2, 4, 5]],
  [200, { 'X-Total-Count': '' }, [0, 2, 4, 5]],
])(
  'reads capped pages with status=%i and headers=%j',
  async (status, headers, offsets) => {
    expect(
      await listRows(offset => ({
        status,
        headers,
        json: ROWS.slice(offset, offset + 2),
      })),
    ).toEqual({ rows: ROWS, offsets });
  },
);

test.each([
  ['repeated the previous page', () => ({ json: ROWS })],
  [
    'no rows at offset=5 of totalCount=9',
    offset => ({ headers: { 'X-Total-Count': 9 }, json: ROWS.slice(offset) }),
  ],
  ['status=500', offset => ({ status: offset > 0 ? 500 : 200, json: ROWS })],
  ['invalid at (root)', () => ({ json: { items: ROWS } })],
])('rejects an incomplete list: %s', async (expectedMessage, getReply) => {
  await expect(listRows(getReply)).rejects.toThrow(expectedMessage);
});
