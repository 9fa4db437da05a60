import type { Page } from '@domivo/domain';
import type {
  DataProvider,
  GetListParams,
  GetListResult,
  Identifier,
  RaRecord,
} from 'react-admin';
import { sendRequest } from './sendRequest';

/** react-admin asks for page numbers, in order. This maps each to its cursor. */
const pageCursors = new Map<string, string | null>();

function getRecordPath(resource: string, id: Identifier): string {
  return `${resource}/${encodeURIComponent(id)}`;
}

async function getList<Item extends RaRecord>(
  resource: string,
  { filter, pagination }: GetListParams,
): Promise<GetListResult<Item>> {
  const { page = 1, perPage } = pagination ?? {};
  const parameters = Object.entries({ ...filter, limit: perPage }).map(
    ([name, value]) => [name, String(value ?? '')],
  );
  const listPath = `${resource}?${new URLSearchParams(parameters)}`;
  const cursor = pageCursors.get(`${listPath}#${page}`) ?? '';
  const { items, nextCursor } = await sendRequest<Page<Item>>(
    'GET',
    `${listPath}&${new URLSearchParams({ cursor })}`,
  );
  pageCursors.set(`${listPath}#${page + 1}`, nextCursor);
  return {
    data: items,
    pageInfo: { hasNextPage: nextCursor !== null, hasPreviousPage: page > 1 },
  };
}

function rejectBulkChange(resource: string): Promise<never> {
  return Promise.reject(new Error(`resource=${resource} has no bulk routes`));
}

export const dataProvider: DataProvider = {
  getList,
  getMany: (resource, { ids }) =>
    getList(resource, {
      filter: { ids },
      pagination: { page: 1, perPage: ids.length },
    }),
  getManyReference: (resource, { target, id, filter, pagination }) =>
    getList(resource, { filter: { ...filter, [target]: id }, pagination }),
  getOne: async (resource, { id }) => ({
    data: await sendRequest('GET', getRecordPath(resource, id)),
  }),
  create: async (resource, { data }) => ({
    data: await sendRequest('POST', resource, data),
  }),
  update: async (resource, { id, data }) => ({
    data: await sendRequest('PUT', getRecordPath(resource, id), data),
  }),
  async delete(resource, { id, previousData }) {
    await sendRequest('DELETE', getRecordPath(resource, id));
    return { data: previousData as NonNullable<typeof previousData> };
  },
  updateMany: rejectBulkChange,
  deleteMany: rejectBulkChange,
};
