import type { StaffResourceName, StaffRole } from '@domivo/domain';
import { expect } from 'vitest';
import type { ApiRequest } from '../apiClient';
import type { TestBackend, TestSubscriber } from '../testBackend';

/** Creates data in the complex of `owner`, a new subscriber at each call. */
type Fixture<Value> = (
  owner: TestSubscriber,
  backend: TestBackend,
) => Value | Promise<Value>;

export interface StaffCaseRequest extends Omit<ApiRequest, 'method'> {
  /**
   * For a route that answers another complex's staff with a success other than
   * a page: text that only the response to the owner's complex contains.
   */
  scopedText?: string;
}

/** How the staff access matrix exercises one route. */
export interface StaffAccessCase {
  /** Roles beside `admin` for which the request succeeds. */
  permittedRoles: readonly StaffRole[];
  /** Whether the route touches no data of a complex. */
  isUnscoped?: boolean;
  prepareRequest: Fixture<StaffCaseRequest>;
}

/** The keys are operations of the OpenAPI document: "GET /staff/flats/{id}". */
export type StaffAccessCases = Record<string, StaffAccessCase>;

/** The cases of registerStaffResource. `createRecord` returns an id. */
export function createReadCases(
  name: StaffResourceName,
  permittedRoles: readonly StaffRole[],
  createRecord: Fixture<string>,
): StaffAccessCases {
  const createCase = (pathPrefix: string): StaffAccessCase => ({
    permittedRoles,
    prepareRequest: async (owner, backend) => ({
      path: pathPrefix + (await createRecord(owner, backend)),
    }),
  });
  return {
    [`GET /staff/${name}`]: createCase(`/staff/${name}?ids=`),
    [`GET /staff/${name}/{id}`]: createCase(`/staff/${name}/`),
  };
}

/** The case of registerStaffAction. `createRecord` returns an id. */
export function createActionCases(
  name: StaffResourceName,
  action: string,
  permittedRoles: readonly StaffRole[],
  createRecord: Fixture<string>,
  body: object = {},
): StaffAccessCases {
  return {
    [`POST /staff/${name}/{id}/${action}`]: {
      permittedRoles,
      prepareRequest: async (owner, backend) => ({
        path: `/staff/${name}/${await createRecord(owner, backend)}/${action}`,
        body,
      }),
    },
  };
}

/** The five cases of a resource with every write of registerStaffCrud. */
export function createCrudCases(
  name: StaffResourceName,
  roles: { read?: StaffRole[]; write?: StaffRole[] },
  createBody: Fixture<object>,
): StaffAccessCases {
  const { read = [], write = [] } = roles;
  const path = `/staff/${name}`;
  const createRecord: Fixture<{ id: string; body: object }> = async (
    owner,
    backend,
  ) => {
    const body = await createBody(owner, backend);
    const { api } = await backend.createStaff('admin');
    const response = await api.post(path, body);
    expect(response).toMatchObject({ status: 201 });
    return { id: (response.body as { id: string }).id, body };
  };
  const createRecordId: Fixture<string> = async (owner, backend) =>
    (await createRecord(owner, backend)).id;

  return {
    ...createReadCases(name, [...read, ...write], createRecordId),
    [`POST ${path}`]: {
      permittedRoles: write,
      prepareRequest: async (owner, backend) => ({
        path,
        body: await createBody(owner, backend),
      }),
    },
    [`PUT ${path}/{id}`]: {
      permittedRoles: write,
      async prepareRequest(owner, backend) {
        const { id, body } = await createRecord(owner, backend);
        return { path: `${path}/${id}`, body };
      },
    },
    [`DELETE ${path}/{id}`]: {
      permittedRoles: write,
      prepareRequest: async (owner, backend) => ({
        path: `${path}/${await createRecordId(owner, backend)}`,
      }),
    },
  };
}
