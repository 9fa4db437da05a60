import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SipCredentials } from '@domivo/domain';
import { expect } from '@playwright/test';
import pg from 'pg';
import { TERMINATE_LEADER_SQL } from '../../../dev/testing/calls';
import { startClusterEnvironment } from './clusterEnvironment';
import { createNetworkNamespace, forwardDatabase } from './networkNamespace';
import { type Program, renderDeployFile, startProgram } from './programs';
import { startRtspCamera } from './rtspCamera';
import { writeBaresipConfig } from './sipClient';

export const MAX_CALL_COUNT = 3;
export const CALLER_NUMBER = '+74950000000';

const TRUNK_PORT = 5080;
const SECRET_NAMES = [
  'JANUS_API_SECRET',
  'JANUS_SIP_PASSWORD',
  'PREVIEW_PASSWORD',
  'TURN_SECRET',
];
const DEPLOY_FILES = [
  'kamailio/kamailio.cfg',
  'janus/janus.jcfg',
  'janus/janus.plugin.sip.jcfg',
  'janus/janus.transport.websockets.jcfg',
  'coturn/turnserver.conf',
  'mediamtx/preview.yml',
];

/**
 * Two server processes behind nginx, and the call gateway's host: Kamailio, Janus,
 * coturn and MediaMTX, configured from deploy/. That host is a network namespace,
 * because Janus ignores loopback for ICE.
 */
export class CallStack {
  environment: Awaited<ReturnType<typeof startClusterEnvironment>>;
  /** The server's variables for calls. */
  variables: Record<string, string>;
  /** The URL of every panel's camera. */
  sourceUrl: string;
  private namespace: ReturnType<typeof createNetworkNamespace>;
  private directory: string;
  private kamailio: Program;
  private janus: Program;
  private mediaMtx: Program;
  private readonly programs: Program[] = [];
  private readonly cleanupSteps: (() => unknown)[] = [];

  async start() {
    this.directory = await mkdtemp(path.join(tmpdir(), 'domivo-calls-'));
    this.cleanupSteps.push(() => rm(this.directory, { recursive: true }));
    this.namespace = createNetworkNamespace();
    this.cleanupSteps.push(this.namespace.remove);

    const { address, hostAddress } = this.namespace;
    const secrets = Object.fromEntries(
      SECRET_NAMES.map(name => [name, randomBytes(16).toString('hex')]),
    );
    this.variables = {
      ...secrets,
      JANUS_URL: `ws://${address}:8188`,
      JANUS_MAX_CALLS: String(MAX_CALL_COUNT),
      TURN_URLS: `turn:${address}?transport=tcp`,
      CALL_PREVIEW_URL: `http://${address}:8889`,
      CALL_PREVIEW_API_URL: `http://${address}:8890`,
      CALL_PREVIEW_AUTHORIZATION: `Bearer domivo:${secrets.PREVIEW_PASSWORD}`,
    };
    this.environment = await startClusterEnvironment(
      this.directory,
      this.variables,
      step => this.cleanupSteps.push(step),
    );
    const database = await forwardDatabase(
      this.environment.databaseUrl,
      hostAddress,
    );
    this.cleanupSteps.push(database.close);

    for (const relativePath of DEPLOY_FILES) {
      await renderDeployFile(relativePath, this.directory, {
        ...secrets,
        SIP_ADDRESS: address,
        MEDIA_ADDRESS: address,
        JANUS_API_ADDRESS: address,
        SIP_DATABASE_URL: database.url,
        TRUNK_ADDRESS: `${address}:${TRUNK_PORT}`,
        TRUNK_CALLER_NUMBER: CALLER_NUMBER,
      });
    }
    this.kamailio = this.runProgram(
      'kamailio',
      '-DD -E -Y . -w . -f kamailio/kamailio.cfg'.split(' '),
    );
    await this.kamailio.waitForOutput(/Listening on/);
    await this.runProgram(
      'turnserver',
      '-c coturn/turnserver.conf --pidfile turn.pid --db turn.db'.split(' '),
    ).waitForOutput(/Total General servers/);
    await this.startJanus();
    await this.restartMediaMtx();
    this.sourceUrl = await startRtspCamera(
      this.directory,
      `${address}:554`,
      this.runProgram.bind(this),
    );
  }

  async stop() {
    for (const runStep of this.cleanupSteps.toReversed()) {
      await runStep();
    }
  }

  startJanus() {
    return this.waitForRegistration(() => {
      this.janus = this.runProgram('janus', ['--configs-folder=janus']);
    });
  }

  /** Makes our server drop its Janus session, as a restart or a failover does. */
  restartLeadership() {
    return this.waitForRegistration(async () => {
      const client = new pg.Client(this.environment.databaseUrl);
      await client.connect();
      await client.query(TERMINATE_LEADER_SQL);
      await client.end();
    });
  }

  async restartMediaMtx() {
    await this.mediaMtx?.stop('SIGKILL');
    this.mediaMtx = this.runProgram('mediamtx', ['mediamtx/preview.yml']);
    await this.mediaMtx.waitForOutput(/\[API\] listener opened/);
  }

  async listPreviewPaths() {
    const { CALL_PREVIEW_API_URL, CALL_PREVIEW_AUTHORIZATION } = this.variables;
    const response = await fetch(`${CALL_PREVIEW_API_URL}/v3/paths/list`, {
      headers: { authorization: CALL_PREVIEW_AUTHORIZATION },
    });
    return (await response.json()).items;
  }

  /** Returns the server process that holds the Janus session, or the other one. */
  async findServer({ isLeader }: { isLeader: boolean }) {
    const { servers } = this.environment;
    const gaugeValues = await Promise.all(
      servers.map(
        async server =>
          (await server.scrapeMetrics()).domivo_call_gateway_connected,
      ),
    );
    expect(gaugeValues.toSorted()).toEqual([0, 1]);
    return servers[gaugeValues.indexOf(Number(isLeader))];
  }

  killJanus() {
    return this.janus.stop('SIGKILL');
  }

  /** Starts a panel that registers and dials `number`. */
  dialNumber({ username, password }: SipCredentials, number: string) {
    return this.startSipClient(
      `${this.namespace.address}:0`,
      `<sip:${username}@${this.namespace.address}>;auth_pass=${password}`,
      ['-e', `/dial ${number}`],
    );
  }

  /** Starts a trunk on which `phone` answers at once. */
  startTrunk(phone: string) {
    return this.startSipClient(
      `${this.namespace.address}:${TRUNK_PORT}`,
      `<sip:${phone}@${this.namespace.address}>;regint=0;answermode=auto`,
    );
  }

  /** Registers as a Janus session does. Stopping the client unregisters it. */
  async registerGatewayClient() {
    let client: Program;
    await this.waitForRegistration(async () => {
      client = await this.startSipClient(
        '127.0.0.1:0',
        `<sip:gateway@127.0.0.1>;auth_pass=${this.variables.JANUS_SIP_PASSWORD}`,
      );
    });
    return client;
  }

  async stopSipClients() {
    const clients = this.programs.filter(({ name }) => name === 'baresip');
    await Promise.all(clients.map(client => client.stop()));
  }

  getOutput() {
    return this.programs
      .map(program => `--- ${program.name}\n${program.getOutput()}`)
      .join('\n');
  }

  /** Runs `action`, and waits until our server registers a new Janus session. */
  waitForRegistration(action: () => unknown) {
    return this.kamailio.waitForNewOutput(/gateway registered/, action);
  }

  private async startSipClient(
    listenAddress: string,
    account: string,
    clientArguments: string[] = [],
  ) {
    const directory = await writeBaresipConfig(
      this.directory,
      listenAddress,
      account,
    );
    // -s prints every SIP message.
    const client = this.runProgram('baresip', [
      '-4',
      '-s',
      '-f',
      directory,
      ...clientArguments,
    ]);
    await client.waitForOutput(/baresip is ready/);
    return client;
  }

  private runProgram(name: string, programArguments: string[]) {
    const program = startProgram(name, programArguments, {
      namespace: this.namespace.name,
      workingDirectory: this.directory,
    });
    this.programs.push(program);
    this.cleanupSteps.push(() => program.stop());
    return program;
  }
}
