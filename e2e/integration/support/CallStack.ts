import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SipCredentials } from '@domivo/domain';
import pg from 'pg';
import { TERMINATE_LEADER_SQL } from '../../../dev/testing/calls';
import { startEnvironment } from '../../support/environment';
import { createNetworkNamespace, forwardDatabase } from './networkNamespace';
import { type Program, renderDeployFile, startProgram } from './programs';
import { writeBaresipConfig } from './sipClient';
import { startWhepServer } from './whepServer';

export const MAX_CALL_COUNT = 3;
export const CALLER_NUMBER = '+74950000000';

const TRUNK_PORT = 5080;
const REGISTRATION_LINE = 'gateway registered';
const DEPLOY_FILES = [
  'kamailio/kamailio.cfg',
  'janus/janus.jcfg',
  'janus/janus.plugin.sip.jcfg',
  'janus/janus.transport.websockets.jcfg',
  'coturn/turnserver.conf',
];

/**
 * Our server with Kamailio, Janus and coturn, configured from deploy/. They run
 * in a network namespace, because Janus ignores loopback for ICE.
 */
export class CallStack {
  environment: Awaited<ReturnType<typeof startEnvironment>>;
  private namespace: ReturnType<typeof createNetworkNamespace>;
  private directory: string;
  private kamailio: Program;
  private janus: Program;
  private readonly programs: Program[] = [];
  private readonly cleanupSteps: (() => unknown)[] = [];

  async start() {
    this.directory = await mkdtemp(path.join(tmpdir(), 'domivo-calls-'));
    this.cleanupSteps.push(() => rm(this.directory, { recursive: true }));
    this.namespace = createNetworkNamespace();
    this.cleanupSteps.push(this.namespace.remove);
    const whepServer = await startWhepServer();
    this.cleanupSteps.push(() => whepServer.close());

    const { address, hostAddress } = this.namespace;
    const secrets = Object.fromEntries(
      ['JANUS_API_SECRET', 'JANUS_SIP_PASSWORD', 'TURN_SECRET'].map(name => [
        name,
        randomBytes(16).toString('hex'),
      ]),
    );
    this.environment = await startEnvironment({
      ...secrets,
      JANUS_URL: `ws://${address}:8188`,
      JANUS_MAX_CALLS: String(MAX_CALL_COUNT),
      TURN_URLS: `turn:${address}?transport=tcp`,
      CALL_PREVIEW_URL: whepServer.listeningOrigin,
    });
    this.cleanupSteps.push(this.environment.close);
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

  killJanus() {
    return this.janus.stop('SIGKILL');
  }

  /** Starts a panel that registers and dials `number`. */
  dialNumber({ username, password }: SipCredentials, number: string) {
    return this.startSipClient(
      0,
      `<sip:${username}@${this.namespace.address}>;auth_pass=${password}`,
      ['-e', `/dial ${number}`],
    );
  }

  /** Starts a trunk on which `phone` answers at once. */
  startTrunk(phone: string) {
    return this.startSipClient(
      TRUNK_PORT,
      `<sip:${phone}@${this.namespace.address}>;regint=0;answermode=auto`,
    );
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
  private async waitForRegistration(action: () => unknown) {
    const expectedCount = this.kamailio
      .getOutput()
      .split(REGISTRATION_LINE).length;
    await action();
    await this.kamailio.waitForOutput(
      new RegExp(`(${REGISTRATION_LINE}.*?){${expectedCount}}`, 's'),
    );
  }

  private async startSipClient(
    port: number,
    account: string,
    clientArguments: string[] = [],
  ) {
    const directory = await writeBaresipConfig(
      this.directory,
      `${this.namespace.address}:${port}`,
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
