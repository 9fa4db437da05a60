import type {
  CallDetail,
  DoorLogEntry,
  IntercomCall,
  Page,
} from '@domivo/domain';
import type { TestBackend, TestSubscriber } from './testBackend';

/** Breaks the database connection that holds the gateway's lock. */
export const TERMINATE_LEADER_SQL = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = 'domivo_calls'`;

export interface TestCall extends CallDetail {
  path: string;
  /** Descriptions that the fake panel accepts, although no media follow. */
  answer: { sdp: string };
  previewOffer: { sdp: string };
}

/** Rings the flat of `subscriber`, and returns the call as that user sees it. */
export async function ringFlat(
  { api, contractId }: TestSubscriber,
  { control }: TestBackend,
): Promise<TestCall> {
  const { body } = await control.post('/calls', { contractId });
  const path = `/calls/${(body as { id: string }).id}`;
  const call = (await api.get(path)).body as CallDetail;
  const sdp = String(call.offerSdp)
    .replaceAll('a=ice-lite\r\n', '')
    .replace('a=sendonly', 'a=recvonly');
  return {
    ...call,
    path,
    answer: { sdp: sdp.replaceAll('a=setup:actpass', 'a=setup:active') },
    previewOffer: { sdp },
  };
}

export async function listLoggedCalls({
  api,
}: TestSubscriber): Promise<IntercomCall[]> {
  const { items } = (await api.get('/door-log')).body as Page<DoorLogEntry>;
  return items.flatMap(entry => (entry.kind === 'call' ? entry.call : []));
}

export async function backdateCall(
  backend: TestBackend,
  { id }: { id: string },
  seconds: number,
): Promise<void> {
  await backend.runSql(
    'update calls set started_at = started_at - make_interval(secs => $2) where id = $1',
    [id, seconds],
  );
}
