import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2019.js';
import addFormats from 'ajv-formats';

/**
 * Converts OpenAPI 3.0's `nullable` to JSON Schema. It also forbids undeclared
 * properties, which the descriptions permit, so that a misspelt field fails.
 */
function convertSchema(key: string, value) {
  if (key === 'properties') {
    for (const propertySchema of Object.values(value)) {
      (propertySchema.items ?? propertySchema).unevaluatedProperties = false;
    }
  }
  if (value?.nullable === true) {
    delete value.nullable;
    return { anyOf: [value, { type: 'null' }] };
  }
  return value;
}

/** A vendor's Swagger 2.0 or OpenAPI 3.0 document. */
export class ApiDescription {
  private readonly document;
  private readonly ajv = addFormats(
    new Ajv({ strict: false, logger: false, inlineRefs: false }),
  );

  constructor(filePath: string, correctDocument?: (document) => void) {
    this.document = JSON.parse(readFileSync(filePath, 'utf8'), convertSchema);
    correctDocument?.(this.document);
    const { definitions, components } = this.document;
    this.ajv.addSchema({ definitions, components }, 'api');
  }

  /** Returns undefined when the document lacks the operation. */
  findOperation(method: string, pathname: string) {
    const { basePath = '/', paths } = this.document;
    const template = Object.keys(paths).find(candidate =>
      new RegExp(
        `^${basePath}${candidate.slice(1).replace(/{\w+}/g, '[^/]+')}$`,
      ).test(pathname),
    );
    const operation = paths[template]?.[method.toLowerCase()];
    if (!operation) {
      return undefined;
    }
    const getSchema = message =>
      message?.schema ?? message?.content['application/json'].schema;
    const listParameters = (location: string) =>
      operation.parameters.filter(parameter => parameter.in === location);
    return {
      name: `${method} ${template}`,
      queryNames: listParameters('query').map(({ name }) => name),
      requestSchema: getSchema(
        operation.requestBody ?? listParameters('body')[0],
      ),
      getResponseSchema: (status: number) =>
        getSchema(operation.responses[status]),
    };
  }

  /** `schema` is a reference, or an array of one reference. */
  listViolations(schema, value: unknown): string[] {
    if (schema.items) {
      return value.flatMap(item => this.listViolations(schema.items, item));
    }
    this.ajv.validate(
      { $ref: `api${schema.$ref}`, unevaluatedProperties: false },
      value,
    );
    return (this.ajv.errors ?? []).map(
      ({ instancePath, message, params }) =>
        `${instancePath} ${message} ${JSON.stringify(params)}`,
    );
  }
}
