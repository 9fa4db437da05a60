import type { ApiRequest } from '../apiClient';
import { type FieldSchema, listObjectVariants } from './fieldValues';

/** An operation of the OpenAPI document. */
export interface Operation {
  parameters?: { name: string; in: string; schema: FieldSchema }[];
  requestBody?: { content: Record<string, { schema: FieldSchema }> };
}

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART_START =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.xml"\r\n\r\n';

const MALFORMED_BODIES = [
  ['application/json', '{"truncated":'],
  ['application/json', 'null'],
  ['application/json', '"text"'],
  ['application/json', `{"nested":${'['.repeat(30_000)}${']'.repeat(30_000)}}`],
  ['application/json', `{"oversized":"${'a'.repeat(2 ** 20)}"}`],
  ['application/octet-stream', ''],
  ['application/octet-stream', '\u001f\u0000'],
  ['text/plain', '\u0000'],
  ['multipart/form-data', 'no boundary'],
  [MULTIPART_TYPE, `${FILE_PART_START}truncated`],
  [MULTIPART_TYPE, `${FILE_PART_START}\r\n--b--\r\n`],
].map(([type, text = '']) => new Blob([text], { type }));

const UNUSUAL_HEADERS = {
  'accept-language': 'constructor;q=x,,*',
  'idempotency-key': '"\\u0000 %',
  range: 'bytes=9-1',
};

function encodeValue(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? '');
  return encodeURIComponent(text.toWellFormed());
}

function encodeQuery(query: Record<string, unknown>): string {
  return Object.entries(query)
    .flatMap(([name, value]) =>
      [value ?? []].flat().map(item => `${name}=${encodeValue(item)}`),
    )
    .join('&');
}

/**
 * Returns requests that each differ from `request` in one field, in the headers
 * or in the whole body. Their order depends only on `operation`.
 */
export function listRequestVariants(
  pathTemplate: string,
  { parameters = [], requestBody }: Operation,
  request: ApiRequest,
  fakeOrigin: string,
): ApiRequest[] {
  const { pathname, search, searchParams } = new URL(request.path, fakeOrigin);
  const listParameterVariants = (
    location: string,
    validValues: object,
  ): Record<string, unknown>[] => {
    const properties = Object.fromEntries(
      parameters
        .filter(parameter => parameter.in === location)
        .map(({ name, schema }) => [name, schema]),
    );
    return listObjectVariants({ properties }, validValues, fakeOrigin).filter(
      values => !Object.values(values).includes(null),
    );
  };
  const paths = [
    ...listParameterVariants('path', {})
      .flatMap(Object.entries)
      .map(([name, value]) => {
        const index = pathTemplate.split('/').indexOf(`{${name}}`);
        const segments = pathname.split('/').with(index, encodeValue(value));
        return segments.join('/') + search;
      }),
    ...listParameterVariants('query', Object.fromEntries(searchParams)).map(
      query => `${pathname}?${encodeQuery(query)}`,
    ),
  ];
  const bodies = [
    ...(request.method === 'GET' ? [] : MALFORMED_BODIES),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
      listObjectVariants(schema, request.body, fakeOrigin),
    ),
  ];
  return [
    ...paths.map(path => ({ ...request, path })),
    ...bodies.map(body => ({ ...request, body })),
    { ...request, headers: { ...request.headers, ...UNUSUAL_HEADERS } },
  ];
}
