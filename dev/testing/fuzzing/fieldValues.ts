/** The part of JSON Schema that decides which values a field is sent. */
export interface FieldSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  properties?: Record<string, FieldSchema>;
  items?: FieldSchema;
  anyOf?: FieldSchema[];
  oneOf?: FieldSchema[];
}

export const UNKNOWN_ID = 'ABCDEF00-0000-4000-8000-000000000000';

/** None of these is a URL or a host name. */
const UNUSUAL_TEXTS = [
  '',
  'null \u0000 character',
  'lone \ud800 surrogate',
  '\u202e👩‍👩‍👧 İß\ufdfa \'"%_\\ $& (a:* | !{,}) <b>\r\n',
  '9'.repeat(19),
];

const EXTREME_NUMBERS = [-1, 0, 0.001, 2 ** 31, 9e13, -9e13, 1e19, 1e308];

const FORMAT_VALUES: Record<string, string[] | undefined> = {
  uuid: [UNKNOWN_ID, '\u0000'],
  date: ['0000-01-01', '9999-12-31', '2025-02-30'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+14:00',
    '1969-12-31T23:59:59.999999999Z',
    '9999-12-31T23:59:59.999Z',
    '9999-12-31T23:59:59-12:00',
  ],
};

/** Strings with a structure that the document does not describe. */
const NAMED_VALUES: Record<string, string[] | undefined> = {
  month: ['0000-01', '0001-01', '9999-12'],
  cursor: ['0_0', `${'9'.repeat(14)}_${'9'.repeat(18)}`],
};

function listAlternatives(schema: FieldSchema): FieldSchema[] {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

function listStrings(
  name: string,
  schema: FieldSchema,
  fakeOrigin: string,
): unknown[] {
  // The server can contact an address that it is given, so only the path varies.
  if (schema.format === 'uri' || /url|uri|host/i.test(name)) {
    return UNUSUAL_TEXTS.map(text => `${fakeOrigin}/${text}`);
  }
  return (
    schema.enum?.concat('constructor') ??
    FORMAT_VALUES[schema.format ?? ''] ?? [
      ...UNUSUAL_TEXTS,
      ...(NAMED_VALUES[name] ?? []),
      '語'.repeat(Math.min(schema.maxLength ?? Infinity, 1_000)),
    ]
  );
}

/** Returns variants of `validValue` that each differ from it in one field. */
export function listObjectVariants(
  schema: FieldSchema,
  validValue: unknown,
  fakeOrigin: string,
): Record<string, unknown>[] {
  const fields = { ...(validValue as Record<string, unknown>) };
  return listAlternatives(schema)
    .flatMap(({ properties = {} }) => Object.entries(properties))
    .flatMap(([name, fieldSchema]) =>
      listFieldValues(name, fieldSchema, fields[name], fakeOrigin).map(
        value => ({ ...fields, [name]: value }),
      ),
    );
}

function listFieldValues(
  name: string,
  fieldSchema: FieldSchema,
  validValue: unknown,
  fakeOrigin: string,
): unknown[] {
  const typedValues = listAlternatives(fieldSchema).flatMap(schema => {
    switch (schema.type) {
      case 'string':
        return listStrings(name, schema, fakeOrigin);
      case 'integer':
      case 'number':
        return [...EXTREME_NUMBERS, schema.minimum, schema.maximum];
      case 'boolean':
        return [true, false];
      case 'object':
        return listObjectVariants(schema, validValue, fakeOrigin);
      case 'array': {
        const [validItem] = (validValue ?? []) as unknown[];
        return listFieldValues(name, schema.items ?? {}, validItem, fakeOrigin)
          .map(item => [item, item])
          .concat([Array(1_000).fill(0)]);
      }
      default:
        return [];
    }
  });
  // In a query, the array becomes a repeated parameter.
  return [...new Set([...typedValues, undefined, null, [1, { toString: 1 }]])];
}
