import { writeFile } from 'node:fs/promises';
import { startBackend } from './startBackend';
import { createTestDatabase } from './testing/testDatabase';

const database = await createTestDatabase();
const backend = await startBackend({ databaseUrl: database.url });
try {
  const response = await fetch(`${backend.apiUrl}/openapi.json`);
  await writeFile(
    new URL('../docs/openapi.json', import.meta.url),
    `${JSON.stringify(await response.json(), null, 2)}\n`,
  );
} finally {
  await backend.close();
  await database.drop();
}
