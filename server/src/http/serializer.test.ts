import { amountSchema, idSchema } from '@domivo/domain';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { compileSerializer } from './serializer';

const priceSchema = z.object({ price: amountSchema });

test('encodes amounts at any depth and drops undeclared fields, as zod does', () => {
  const schema = z.object({
    items: z.array(priceSchema.nullable()),
    total: amountSchema.optional(),
    choice: z.union([z.string(), priceSchema]),
    byKind: z.record(z.string(), amountSchema),
  });
  const response = {
    items: [{ price: 1999, secret: 1 }, null],
    choice: { price: 5, secret: 1 },
    byKind: { tv: 100 },
    secret: 1,
  };
  expect(compileSerializer(schema)(response)).toBe(
    JSON.stringify(schema.encode(response)),
  );
});

test('throws for a response that breaks its schema', () => {
  expect(() =>
    compileSerializer(z.object({ id: idSchema }))({ id: '1' }),
  ).toThrow('GUID');
});
