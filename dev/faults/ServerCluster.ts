import { type ServerProcess, startServerProcess } from '../serverProcess';
import {
  type ApiRequest,
  type ApiResponse,
  createApiClient,
} from '../testing/apiClient';

const SERVER_SCRIPT_PATH = 'server/dist/main.js';

export type ServerIndex = 0 | 1;
export const SERVER_INDEXES: ServerIndex[] = [0, 1];

/** Two processes of the production build on one database. */
export class ServerCluster {
  private readonly servers: ServerProcess[] = [];

  constructor(private readonly variables: Record<string, string>) {}

  async start(): Promise<void> {
    await Promise.all(SERVER_INDEXES.map(index => this.restartServer(index)));
  }

  async stop(): Promise<void> {
    await Promise.all(this.servers.map(server => server.stop('SIGKILL')));
  }

  /** Kills the process at `index`, and resolves when its successor listens. */
  async restartServer(index: ServerIndex): Promise<void> {
    await this.servers[index]?.stop('SIGKILL');
    this.servers[index] = await startServerProcess(
      SERVER_SCRIPT_PATH,
      this.variables,
    );
  }

  /** Throws ESRCH if a process has exited by itself. */
  assertRunning(): void {
    this.servers.forEach(({ pid }) => process.kill(pid, 0));
  }

  getUrl(index: ServerIndex): string {
    return this.servers[index]?.url ?? '';
  }

  /** Resolves to null when the connection fails. */
  sendRequest(
    index: ServerIndex,
    request: ApiRequest,
    accessToken?: string,
  ): Promise<ApiResponse | null> {
    return createApiClient(this.getUrl(index), accessToken)
      .send(request)
      .catch(() => null);
  }

  /** Sends `request` to both processes at once. */
  sendDuplicates(
    request: ApiRequest,
    accessToken?: string,
  ): Promise<(ApiResponse | null)[]> {
    return Promise.all(
      SERVER_INDEXES.map(index =>
        this.sendRequest(index, request, accessToken),
      ),
    );
  }
}
