import {
  type Barrier,
  barrierPageSchema,
  type DoorCommandResult,
  doorCommandResultSchema,
  type DoorKind,
  type Intercom,
  intercomPageSchema,
  type Page,
} from '@domivo/domain';
import { api } from '../api';

/** An intercom's door or a barrier. */
export interface Door {
  kind: DoorKind;
  /** An intercom's doorId or a barrier's id. */
  id: string;
  name: string;
}

interface DoorCommand {
  door: Door;
  contractId: string;
  idempotencyKey: string;
}

const LIST_REQUESTS = {
  intercom: { url: '/intercoms', responseSchema: intercomPageSchema },
  barrier: { url: '/barriers', responseSchema: barrierPageSchema },
};

const COMMAND_PATHS = { intercom: '/doors', barrier: '/barriers' };

export const { useGetDoorsQuery, useOpenDoorMutation } = api.injectEndpoints({
  endpoints: build => ({
    getDoors: build.query<Door[], { kind: DoorKind; contractId: string }>({
      query: ({ kind, contractId }) => ({
        ...LIST_REQUESTS[kind],
        params: { contractId },
      }),
      transformResponse: (
        { items }: Page<Intercom | Barrier>,
        _meta,
        { kind },
      ) =>
        items.map(item => ({
          kind,
          id: 'doorId' in item ? item.doorId : item.id,
          name: item.name,
        })),
      providesTags: ['Door'],
    }),
    openDoor: build.mutation<DoorCommandResult, DoorCommand>({
      query: ({ door, contractId, idempotencyKey }) => ({
        method: 'POST',
        url: `${COMMAND_PATHS[door.kind]}/${door.id}/open`,
        body: { contractId },
        idempotencyKey,
        responseSchema: doorCommandResultSchema,
      }),
      invalidatesTags: (_result, error) =>
        error?.code === 'not_found' ? ['Door'] : [],
    }),
  }),
});
