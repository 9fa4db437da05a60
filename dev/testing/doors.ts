import type { Barrier, Intercom, Page } from '@domivo/domain';
import { getOnlyRow } from '../../server/src/database/connection';
import type { TestSubscriber } from './testBackend';

/** Returns the one intercom of a new subscriber. */
export async function getIntercom({ api }: TestSubscriber): Promise<Intercom> {
  return getOnlyRow(
    ((await api.get('/intercoms')).body as Page<Intercom>).items,
  );
}

/** Returns the one barrier of a new subscriber. */
export async function getBarrier({ api }: TestSubscriber): Promise<Barrier> {
  return getOnlyRow(((await api.get('/barriers')).body as Page<Barrier>).items);
}
