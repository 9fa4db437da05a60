import type { ChannelRecord } from '@domivo/domain';
import { getSceneSourceUrl } from '../fakes/media/loopFormat';
import type { TestBackend } from './testBackend';

let lastChannelNumber = 1_000;

export function createChannelBody(): object {
  const number = ++lastChannelNumber;
  return {
    number,
    name: `Channel ${number}`,
    xmltvId: `channel-${number}.tv`,
    sourceUrl: getSceneSourceUrl('studio'),
  };
}

/** Adds a channel as an administrator does. */
export async function createChannel(
  backend: TestBackend,
): Promise<ChannelRecord> {
  const { api } = await backend.createStaff('admin');
  return (await api.post('/staff/channels', createChannelBody()))
    .body as ChannelRecord;
}
