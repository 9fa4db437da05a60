import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { assertInstalled } from './programs';

function runIpCommand(command: string) {
  execFileSync('ip', command.split(' '));
}

/**
 * Creates a network namespace whose only route leads to this host, with addresses
 * of the range that RFC 2544 reserves for tests. It needs root.
 */
export function createNetworkNamespace() {
  assertInstalled('ip');
  const name = `domivo${process.pid}`;
  const subnet = `198.19.${randomInt(256)}`;
  const [hostAddress, address] = [`${subnet}.1`, `${subnet}.2`];
  const deleteNamespace = () => runIpCommand(`netns delete ${name}`);

  runIpCommand(`netns add ${name}`);
  try {
    [
      `link add ${name} type veth peer name eth0 netns ${name}`,
      // A late IPv6 address would look like a network change to Chromium.
      `link set ${name} addrgenmode none`,
      `address add ${hostAddress}/30 dev ${name}`,
      `link set ${name} up`,
      `-netns ${name} address add ${address}/30 dev eth0`,
      `-netns ${name} link set eth0 up`,
      `-netns ${name} link set lo up`,
    ].forEach(runIpCommand);
  } catch (error) {
    deleteNamespace();
    throw error;
  }
  return { name, address, hostAddress, remove: deleteNamespace };
}

/** Makes the database at `databaseUrl` reachable on `hostAddress`. */
export async function forwardDatabase(
  databaseUrl: string,
  hostAddress: string,
) {
  const {
    host,
    port,
    user = '',
    password,
    database,
  } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const server = createServer(socket =>
    pipeline(socket, connect(target), socket, () => {}),
  ).listen(0, hostAddress);
  await once(server, 'listening');
  const url = new URL(
    `postgres://${hostAddress}:${(server.address() as AddressInfo).port}/${database}`,
  );
  url.username = user;
  url.password = password ?? '';
  return { url: url.href, close: () => server.close() };
}
