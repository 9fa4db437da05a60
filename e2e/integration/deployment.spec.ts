// Runs two processes of build/release, outside the checkout, behind nginx.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import path from 'node:path';
import { MAX_PHOTO_BYTES, STAFF_CSRF_HEADER } from '@domivo/domain';
import { type APIRequestContext, expect, test } from '@playwright/test';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { DEV_ENVIRONMENT } from '../../dev/environment';
import { startFakes } from '../../dev/fakes/startFakes';
import { waitForJobs } from '../../dev/jobQueue';
import type { Subscriber } from '../../dev/seed/subscribers';
import { startBackend } from '../../dev/startBackend';
import { createApiClient } from '../../dev/testing/apiClient';
import { createTestDatabase } from '../../dev/testing/testDatabase';
import {
  createDatabase,
  createPool,
  type Database,
  runTransaction,
} from '../../server/src/database/connection';
import { enqueueJobs } from '../../server/src/jobs/definitions';
import { createLogger } from '../../server/src/logger';
import { deleteFileJob } from '../../server/src/modules/files/deletion';
import { createSignedFileUrl } from '../../server/src/modules/files/signedUrls';
import { notifyUsers } from '../../server/src/modules/notifications/service';
import { createCleanupStack } from './support/cleanup';
import {
  type ReleaseProcess,
  startReleaseProcess,
} from './support/clusterEnvironment';
import { startNginx } from './support/nginx';
import { assertInstalled } from './support/programs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const SETUP_TIMEOUT_MS = 180_000;

const { addCleanup, createTemporaryDirectory } = createCleanupStack();

let releaseDirectory: string;
let databaseUrl: string;
let database: Database;
let servers: ReleaseProcess[];
let nginx: Awaited<ReturnType<typeof startNginx>>;
let client: APIRequestContext;
let subscriber: Subscriber;

/** A stub S3 server. Each process has its index as the bucket's name. */
const storage = {
  requests: [] as {
    serverIndex: number;
    key: string;
    response: ServerResponse;
  }[],
  isPaused: false,
  pauseResponses() {
    storage.requests = [];
    storage.isPaused = true;
  },
  resumeResponses() {
    storage.isPaused = false;
    storage.requests.forEach(({ response }) => response.end('content'));
  },
  server: createServer((request, response) => {
    const [, bucketName, key] = request.url.match(/^\/(\d)\/(.+)/);
    storage.requests.push({ serverIndex: Number(bucketName), key, response });
    if (!storage.isPaused) {
      request.resume().on('end', () => response.end());
    }
  }),
};

async function readJson(...pathSegments: string[]) {
  return JSON.parse(await readFile(path.join(...pathSegments), 'utf8'));
}

async function startServer(environment, serverIndex: number) {
  const server = await startReleaseProcess(releaseDirectory, {
    ...environment,
    DATABASE_URL: databaseUrl,
    SHUTDOWN_DELAY_MS: '2000',
    S3_BUCKET_URL: `http://127.0.0.1:${storage.server.address().port}/${serverIndex}`,
    S3_ACCESS_KEY_ID: 'domivo',
    S3_SECRET_ACCESS_KEY: 'secret',
  });
  addCleanup(() => server.stop('SIGKILL'));
  return server;
}

async function seedSubscriber() {
  const backend = await startBackend({ databaseUrl });
  const { body } = await createApiClient(backend.controlUrl)
    .post('/subscribers', {})
    .finally(backend.close);
  return body as Subscriber;
}

async function openSocket() {
  const socket = new WebSocket(`${nginx.httpsUrl}/events`, {
    ca: nginx.certificate,
  });
  addCleanup(() => socket.terminate());
  const eventTypes: string[] = [];
  socket.on('message', data => eventTypes.push(JSON.parse(String(data)).type));
  await once(socket, 'open');
  const { accessToken } = subscriber;
  socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
  await expect.poll(() => eventTypes).toContain('ready');
  return { socket, eventTypes };
}

function listSocketCounts() {
  return Promise.all(
    servers.map(
      async server => (await server.scrapeMetrics()).domivo_event_sockets,
    ),
  );
}

function runReleaseScript(nodeArguments: string[], environment = {}) {
  return spawnSync(process.execPath, nodeArguments, {
    cwd: releaseDirectory,
    env: environment,
    encoding: 'utf8',
  });
}

test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ playwright }) => {
  test.setTimeout(SETUP_TIMEOUT_MS);
  releaseDirectory = await createTemporaryDirectory();
  await cp(path.join(PROJECT_DIRECTORY, 'build/release'), releaseDirectory, {
    recursive: true,
  });
  execFileSync('npm', ['ci', '--prefer-offline', '--no-audit'], {
    cwd: releaseDirectory,
  });

  const testDatabase = await createTestDatabase();
  addCleanup(testDatabase.drop);
  databaseUrl = testDatabase.url;
  const fakes = await startFakes();
  addCleanup(fakes.close);
  await once(storage.server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => storage.server.close());
  // Both processes migrate the empty database at the same time.
  servers = await Promise.all(
    [0, 1].map(index => startServer(fakes.environment, index)),
  );
  nginx = await startNginx(
    await createTemporaryDirectory(),
    servers.map(server => server.url),
  );
  addCleanup(nginx.stop);

  subscriber = await seedSubscriber();
  database = createDatabase(createPool(databaseUrl, 2, createLogger('error')));
  addCleanup(() => database.$client.end());
  client = await playwright.request.newContext({
    baseURL: nginx.httpsUrl,
    ignoreHTTPSErrors: true,
    extraHTTPHeaders: { authorization: `Bearer ${subscriber.accessToken}` },
  });
  addCleanup(() => client.dispose());
});

test('the release holds locked production dependencies and nothing from dev/', async () => {
  const [releaseLock, projectLock] = await Promise.all(
    [releaseDirectory, PROJECT_DIRECTORY].map(directory =>
      readJson(directory, 'package-lock.json'),
    ),
  );
  delete releaseLock.packages[''];
  const unlockedPaths = Object.keys(releaseLock.packages).filter(
    packagePath =>
      releaseLock.packages[packagePath].version !==
        projectLock.packages[packagePath]?.version ||
      projectLock.packages[packagePath].dev,
  );
  expect(unlockedPaths).toEqual([]);
  expect(await readdir(`${releaseDirectory}/node_modules`)).not.toContain(
    'react',
  );

  for (const fileName of ['main.js.map', 'createAdmin.js.map']) {
    const { sources } = await readJson(releaseDirectory, 'dist', fileName);
    const sourceDirectories = sources.map(
      source => path.join('server/dist', source).split('/')[0],
    );
    expect(new Set(sourceDirectories)).toEqual(
      new Set(['domain', 'node_modules', 'server']),
    );
  }
});

test('the example environment file leaves every required variable to the operator', async () => {
  const filePath = 'deploy/systemd/domivo.env';
  const text = await readFile(path.join(releaseDirectory, filePath), 'utf8');

  const { status, stderr } = runReleaseScript([
    `--env-file=${filePath}`,
    'dist/main.js',
  ]);

  expect(status).toBe(1);
  expect(stderr.match(/\w+(?=: is not set)/g).sort()).toEqual(
    text.match(/^\w+(?==$)/gm).sort(),
  );
});

test('systemd accepts the unit without a warning', async () => {
  assertInstalled('systemd-analyze');
  const text = await readFile(
    path.join(releaseDirectory, 'deploy/systemd/domivo@.service'),
    'utf8',
  );
  const unitPath = path.join(
    await createTemporaryDirectory(),
    'domivo@4101.service',
  );
  // The verification needs an existing executable.
  await writeFile(unitPath, text.replace('/usr/bin/node', process.execPath));

  // Without --recursive-errors, an unknown directive leaves the status at 0.
  const { status, stderr } = spawnSync(
    'systemd-analyze',
    ['verify', '--recursive-errors=no', unitPath],
    { encoding: 'utf8' },
  );

  expect(status, stderr).toBe(0);
});

test('the first admin signs in to the console over TLS', async () => {
  const { stdout } = runReleaseScript(['dist/createAdmin.js', 'engineer'], {
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  const [, password] = stdout.match(/Password: (\S+)/);

  const response = await client.post('/staff/session', {
    headers: { [STAFF_CSRF_HEADER]: '1' },
    data: { username: 'engineer', password },
  });

  await expect(response).toBeOK();
  expect(response.headers()['set-cookie']).toContain('Secure');
  const html = await (await client.get('/console/')).text();
  for (const url of [html.match(/src="(.+?\.js)"/)[1], '/assets/login.js']) {
    expect((await client.get(url)).headers()).toMatchObject({
      'content-type': expect.stringContaining('javascript'),
      'content-encoding': 'gzip',
    });
  }
});

test('nginx redirects cleartext and passes the largest photo', async () => {
  const redirect = await client.get(`${nginx.httpUrl}/home`, {
    maxRedirects: 0,
  });
  expect(redirect.headers().location).toBe('https://127.0.0.1/home');

  const photo = await sharp({
    create: { width: 64, height: 64, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const buffer = Buffer.concat([photo], MAX_PHOTO_BYTES);
  await expect(
    await client.post('/uploads', {
      multipart: { file: { name: 'a.jpg', mimeType: 'image/jpeg', buffer } },
    }),
  ).toBeOK();
  expect(storage.requests).toHaveLength(1);
});

test('an event raised on one process reaches a socket on the other', async () => {
  await runTransaction(database, transaction =>
    notifyUsers(transaction, [subscriber], {
      kind: 'important',
      refType: 'payment',
      refId: '1',
      title: { en: 'Title', ru: 'Заголовок' },
    }),
  );
  const { eventTypes } = await openSocket();
  const socketCounts = await listSocketCounts();
  expect(socketCounts.toSorted()).toEqual([0, 1]);

  const otherServer = servers[socketCounts.indexOf(0)];
  await client.post(`${otherServer.url}/notifications/read`);

  await expect.poll(() => eventTypes).toContain('notification.read');
});

test('both processes take jobs, and each job runs once', async () => {
  const keys = Array.from({ length: 200 }, (_, index) => `clips/${index}.mp4`);
  storage.pauseResponses();

  await enqueueJobs(
    database,
    deleteFileJob,
    keys.map(key => ({ key })),
  );
  await expect
    .poll(() => new Set(storage.requests.map(request => request.serverIndex)))
    .toEqual(new Set([0, 1]));
  storage.resumeResponses();
  await waitForJobs(database, deleteFileJob);

  expect(storage.requests.map(({ key }) => key).sort()).toEqual(keys.sort());
});

test('a stopping process finishes its request, and the other takes the traffic', async () => {
  // A paused socket never answers the close frame, like a phone without signal.
  for (let index = 0; index < servers.length; index++) {
    (await openSocket()).socket.pause();
  }
  storage.pauseResponses();
  const download = client.get(
    createSignedFileUrl({ ...DEV_ENVIRONMENT, PUBLIC_URL: '' }, 'clips/a.mp4'),
  );
  await expect.poll(() => storage.requests.length).toBe(1);
  const server = servers[storage.requests[0].serverIndex];
  const getStatus = (url: string) =>
    fetch(server.url + url).then(
      response => response.status,
      error => error.cause.code,
    );
  expect(await getStatus('/ready')).toBe(200);

  const exit = server.stop();
  await expect
    .poll(() => Promise.all([getStatus('/ready'), getStatus('/health')]))
    .toEqual([503, 200]);
  await expect.poll(() => getStatus('/ready')).toBe('ECONNREFUSED');
  for (let index = 0; index < 2 * servers.length; index++) {
    await expect(await client.post('/notifications/read')).toBeOK();
  }
  await openSocket();
  storage.resumeResponses();

  expect(await (await download).text()).toBe('content');
  await exit;
  expect(server.getExitCode()).toBe(0);
});
