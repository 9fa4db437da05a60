import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql:///domivo_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MISSING_DATABASE_CODE = '3D000';

/** A missing prerequisite. The message names it and its remedy. */
export class PrerequisiteError extends Error {}

/**
 * Returns DATABASE_URL, completed as psql completes it: with the local socket
 * and the operating-system user. `databaseName` replaces its database.
 */
export function getDatabaseUrl(databaseName?: string): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGPORT = '5432' } = process.env;
  const url = new URL(DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', PGUSER ?? userInfo().username);
  }
  if (!url.host && !url.searchParams.has('host')) {
    const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
      existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
    );
    url.searchParams.set('host', PGHOST ?? socketDirectory ?? 'localhost');
  }
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

async function runStatement(databaseUrl: string, text: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

function createPrerequisiteError(error: unknown): PrerequisiteError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new PrerequisiteError(
    `PostgreSQL is not usable (${message || code}). Start a PostgreSQL server ` +
      'on which your user may create databases, or set DATABASE_URL to one.',
  );
}

async function runAdminStatement(text: string): Promise<void> {
  await runStatement(getDatabaseUrl('postgres'), text).catch(error => {
    throw createPrerequisiteError(error);
  });
}

export function createDatabase(databaseName: string): Promise<void> {
  return runAdminStatement(
    `create database ${pg.escapeIdentifier(databaseName)}`,
  );
}

export function copyDatabase(
  sourceName: string,
  copyName: string,
): Promise<void> {
  return runAdminStatement(
    `create database ${pg.escapeIdentifier(copyName)} template ${pg.escapeIdentifier(sourceName)} strategy file_copy`,
  );
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runAdminStatement(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== MISSING_DATABASE_CODE) {
      throw createPrerequisiteError(error);
    }
    await createDatabase(
      decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    );
  }
}
