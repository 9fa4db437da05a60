import { randomUUID } from 'node:crypto';
import { DEVICE_MODELS, type DeviceModel } from '@domivo/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  computeDigestResponse,
  parseDigestHeader,
} from '../../server/src/integrations/doors/httpAuthentication';
import { getVisitorSnapshot } from './calls/visitorSnapshot';
import { FakeServer } from './FakeServer';
import { RELAY_PROTOCOLS, type RelayProtocol } from './relayProtocols';

export interface RelayCommand {
  deviceId: string;
  model: DeviceModel;
  relayNumber: number;
  receivedAt: Date;
}

export const RELAY_CREDENTIALS = {
  username: 'admin',
  password: 'fake-relay-password',
};
export const DEVICE_PATH = '/fake-devices/';

const REALM = 'fake-relay';
const RELAY_COUNT = 2;
const MAX_COMMAND_COUNT = 1_000;

/**
 * Any number of door panels and barrier relays of every model, each under its
 * own path. A device has two relays, and refuses any other inside a 200.
 */
export class FakeRelayServer extends FakeServer {
  /** These devices refuse every command inside a 200. */
  readonly refusingDeviceIds = new Set<string>();

  private readonly commands: RelayCommand[] = [];
  private readonly nonce = randomUUID();

  getEnvironment(): Record<string, string> {
    return {};
  }

  getDeviceUrl(deviceId: string): string {
    return this.url + DEVICE_PATH + deviceId;
  }

  /** Returns the retained commands that fired a relay, newest first. */
  listCommands(deviceIds?: string[]): RelayCommand[] {
    return this.commands.filter(
      ({ deviceId }) => deviceIds?.includes(deviceId) ?? true,
    );
  }

  constructor() {
    super();
    // Authentication precedes the faults, so that they apply to the command.
    this.app.addHook('onRequest', async (request, reply) => {
      const protocol = Object.values(RELAY_PROTOCOLS).find(
        ({ path, snapshotPath = path }) =>
          [path, snapshotPath].some(suffix =>
            request.routeOptions.url?.endsWith(suffix),
          ),
      );
      if (protocol && !this.isAuthenticated(request, protocol)) {
        return reply
          .code(401)
          .header('www-authenticate', this.formatChallenge(protocol))
          .send();
      }
    });
  }

  protected registerApiRoutes(api: FastifyInstance): void {
    api.addContentTypeParser(
      'application/xml',
      { parseAs: 'string' },
      (_request, body, done) => done(null, body),
    );
    for (const model of DEVICE_MODELS) {
      const protocol = RELAY_PROTOCOLS[model];
      if (protocol.snapshotPath) {
        api.get(
          `${DEVICE_PATH}:deviceId${protocol.snapshotPath}`,
          getVisitorSnapshot,
        );
      }
      api.route<{ Params: { deviceId: string } }>({
        method: protocol.method,
        url: `${DEVICE_PATH}:deviceId${protocol.path}`,
        handler: async ({ params, query, body }) => {
          const { deviceId } = params;
          const relayNumber = protocol.commandSchema.safeParse({
            params,
            query,
            body,
          }).data;
          if (
            !relayNumber ||
            relayNumber > RELAY_COUNT ||
            this.refusingDeviceIds.has(deviceId)
          ) {
            return protocol.refusalBody;
          }
          this.commands.unshift({
            deviceId,
            model,
            relayNumber,
            receivedAt: new Date(),
          });
          this.commands.splice(MAX_COMMAND_COUNT);
          return protocol.successBody;
        },
      });
    }
  }

  private formatChallenge({ authentication }: RelayProtocol): string {
    return authentication === 'Basic'
      ? `Basic realm="${REALM}"`
      : `Digest qop="auth", realm="${REALM}", nonce="${this.nonce}", algorithm=${authentication}`;
  }

  private isAuthenticated(
    { headers: { authorization = '' }, method, url }: FastifyRequest,
    { authentication }: RelayProtocol,
  ): boolean {
    const { username, password } = RELAY_CREDENTIALS;
    if (authentication === 'Basic') {
      return authorization === `Basic ${btoa(`${username}:${password}`)}`;
    }
    const parameters = parseDigestHeader(authorization);
    const expectedResponse = computeDigestResponse(
      {
        ...parameters,
        username,
        realm: REALM,
        nonce: this.nonce,
        qop: 'auth',
        algorithm: authentication,
        uri: url,
      },
      method,
      password,
    );
    return parameters?.response === expectedResponse;
  }
}
