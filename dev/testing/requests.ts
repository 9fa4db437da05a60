import type { DeletionRequest, Page, Service } from '@domivo/domain';
import type { ApiClient, ApiResponse } from './apiClient';

export const TICKET_BODY = {
  topic: 'internet',
  text: 'The router restarts every hour',
};

export function getCreatedId({ body }: ApiResponse): string {
  return (body as { id: string }).id;
}

/** Returns the body of a request to suspend the TV service. */
export async function createSuspensionBody(api: ApiClient): Promise<object> {
  const { items } = (await api.get('/services')).body as Page<Service>;
  const service = items.find(({ kind }) => kind === 'tv');
  return {
    contractId: service?.contractId,
    serviceId: service?.id,
    action: 'suspend',
    desiredDate: '2099-01-01',
  };
}

export async function fileSuspension({
  api,
}: {
  api: ApiClient;
}): Promise<string> {
  return getCreatedId(
    await api.post('/requests', await createSuspensionBody(api)),
  );
}

export async function fileTicket({ api }: { api: ApiClient }): Promise<string> {
  return getCreatedId(await api.post('/tickets', TICKET_BODY));
}

/** Returns the id of the ticket. */
export async function requestDeletion({
  api,
}: {
  api: ApiClient;
}): Promise<string> {
  const { body } = await api.post('/profile/deletion-request', {});
  return (body as DeletionRequest).ticketId;
}
