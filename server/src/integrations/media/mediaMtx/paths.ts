import { DAY_SECONDS, HOUR_SECONDS } from '@domivo/domain';
import { z } from 'zod';
import { assertSuccess, parseResponseBody } from '../../httpClient';
import type { StreamDefinition } from '../MediaServer';
import type { MediaMtxClient } from './client';

/** MediaMTX deletes a file by its start, so retention is longer by one file. */
const FILE_SECONDS = 600;
const MAX_PATH_COUNT = 100_000;
const UNIT_SECONDS: Record<string, number> = {
  d: DAY_SECONDS,
  h: HOUR_SECONDS,
  m: 60,
  s: 1,
};

const pathListSchema = z.object({
  items: z.array(z.object({ name: z.string() })),
});
const pathSchema = z.object({ recordDeleteAfter: z.string() });
const fileListSchema = z.object({
  segments: z.array(z.object({ start: z.string() })),
});

export async function listPathNames(client: MediaMtxClient): Promise<string[]> {
  const response = await client.callApi('config/paths/list', {
    operation: 'MediaMTX path list',
    query: { itemsPerPage: String(MAX_PATH_COUNT) },
  });
  assertSuccess(response);
  return parseResponseBody(response, pathListSchema).items.map(
    ({ name }) => name,
  );
}

export async function replacePath(
  client: MediaMtxClient,
  { streamName, sourceUrl, retentionSeconds }: StreamDefinition,
): Promise<void> {
  assertSuccess(
    await client.callApi(`config/paths/replace/${streamName}`, {
      operation: 'MediaMTX path update',
      method: 'POST',
      jsonBody: {
        source: sourceUrl,
        record: true,
        recordSegmentDuration: `${FILE_SECONDS}s`,
        recordDeleteAfter: `${retentionSeconds + FILE_SECONDS}s`,
      },
    }),
  );
}

/** Returns Infinity between a restart of MediaMTX and the path's restoration. */
export async function getRetentionSeconds(
  client: MediaMtxClient,
  streamName: string,
): Promise<number> {
  const response = await client.callApi(`config/paths/get/${streamName}`, {
    operation: 'MediaMTX path retrieval',
  });
  if (response.status === 404) {
    return Infinity;
  }
  assertSuccess(response);
  // The form is "3d1h12m0s".
  const { recordDeleteAfter } = parseResponseBody(response, pathSchema);
  let totalSeconds = 0;
  for (const [, count, unit = ''] of recordDeleteAfter.matchAll(
    /(\d+)([dhms])/g,
  )) {
    totalSeconds += Number(count) * Number(UNIT_SECONDS[unit]);
  }
  return totalSeconds - FILE_SECONDS;
}

/** Also deletes the recordings, which MediaMTX would keep forever. */
export async function deletePath(
  client: MediaMtxClient,
  streamName: string,
): Promise<void> {
  const deletion = await client.callApi(`config/paths/delete/${streamName}`, {
    operation: 'MediaMTX path deletion',
    method: 'DELETE',
  });
  if (deletion.status !== 404) {
    assertSuccess(deletion);
  }
  const fileList = await client.callApi(`recordings/get/${streamName}`, {
    operation: 'MediaMTX file list',
  });
  assertSuccess(fileList);
  for (const { start } of parseResponseBody(fileList, fileListSchema)
    .segments) {
    assertSuccess(
      await client.callApi('recordings/deletesegment', {
        operation: 'MediaMTX file deletion',
        method: 'DELETE',
        query: { path: streamName, start },
      }),
    );
  }
}
