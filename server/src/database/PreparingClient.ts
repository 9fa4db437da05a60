import pg from 'pg';

/** Each prepared statement holds memory in every connection that has run it. */
const MAX_STATEMENT_COUNT = 1_000;
const MAX_PARAMETER_COUNT = 24;
const MAX_PARAMETER_TEXT_LENGTH = 4_000;

const statementNames = new Map<string, string>();

/**
 * Returns undefined for a bulk statement. Its planning is a small part of its
 * cost, and its plan has to follow the tables that it is filling.
 */
function getStatementName(text: string, values: unknown[]): string | undefined {
  if (
    values.length === 0 ||
    values.length > MAX_PARAMETER_COUNT ||
    values.join('').length > MAX_PARAMETER_TEXT_LENGTH
  ) {
    return undefined;
  }
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names Drizzle's statements, so that a connection parses each only once. */
export class PreparingClient extends pg.Client {
  // `never` satisfies the return type of every overload.
  override query(config: unknown, values?: unknown, callback?: unknown): never {
    const { name, text } = config as Partial<pg.QueryConfig>;
    const namedConfig =
      text && !name && Array.isArray(values)
        ? { ...(config as object), name: getStatementName(text, values) }
        : config;
    // The statements that one tick pipelines share one write.
    const { stream } = this.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return Reflect.apply(super.query, this, [
      namedConfig,
      values,
      callback,
    ]) as never;
  }
}
