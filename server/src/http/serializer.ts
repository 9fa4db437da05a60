import { z } from 'zod';

/** Returns a schema whose parsing does what encoding with `schema` does. */
function invertSchema(schema: z.core.$ZodType): z.ZodType {
  if (schema instanceof z.ZodCodec) {
    return z.invertCodec(schema);
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.ZodType>(schema.shape);
    return z.object(
      Object.fromEntries(
        fields.map(([name, field]) => [name, invertSchema(field)]),
      ),
    );
  }
  if (schema instanceof z.ZodArray) {
    return z.array(invertSchema(schema.element));
  }
  if (schema instanceof z.ZodNullable) {
    return invertSchema(schema.unwrap()).nullable();
  }
  if (schema instanceof z.ZodOptional) {
    return invertSchema(schema.unwrap()).optional();
  }
  // z.input returns its argument when that contains no codec.
  return z.input(schema) === schema
    ? (schema as z.ZodType)
    : z.transform(value => z.encode(schema, value));
}

/**
 * Returns a function that validates and encodes a response, and drops the fields
 * that `schema` does not name. zod compiles only parsing, hence the inversion.
 */
export function compileSerializer(
  schema: z.ZodType,
): (response: unknown) => string {
  const encoder = z.compile(invertSchema(schema));
  return response => JSON.stringify(encoder.parse(response));
}
