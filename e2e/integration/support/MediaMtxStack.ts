import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../../../dev/freePort';
import { type Program, renderDeployFile, startProgram } from './programs';
import { startRtspCamera } from './rtspCamera';

const ADDRESS_NAMES = ['api', 'playback', 'hls', 'camera'] as const;

/** MediaMTX, configured from deploy/, and an RTSP camera. All listen on loopback. */
export class MediaMtxStack {
  sourceUrl: string;
  private readonly addresses: Record<string, string> = {};
  private readonly password = randomBytes(16).toString('hex');
  private readonly programs: Program[] = [];
  private directory: string;
  private recorder: Program;

  async startCamera() {
    this.directory = await mkdtemp(path.join(tmpdir(), 'domivo-video-'));
    for (const name of ADDRESS_NAMES) {
      this.addresses[name] = `127.0.0.1:${await findFreePort()}`;
    }
    this.sourceUrl = await startRtspCamera(
      this.directory,
      this.addresses.camera,
      this.runProgram.bind(this),
    );
  }

  getVariables() {
    return {
      MEDIA_SERVER: 'mediamtx',
      MEDIA_URL: `http://${this.addresses.hls}`,
      MEDIA_API_URL: `http://${this.addresses.api}`,
      MEDIA_PLAYBACK_URL: `http://${this.addresses.playback}`,
      MEDIA_USERNAME: 'domivo',
      MEDIA_PASSWORD: this.password,
    };
  }

  async startRecorder(serverUrl: string) {
    const configPath = await renderDeployFile(
      'mediamtx/mediamtx.yml',
      this.directory,
      {
        SERVER_URL: serverUrl,
        MEDIAMTX_API_ADDRESS: this.addresses.api,
        MEDIAMTX_PLAYBACK_ADDRESS: this.addresses.playback,
        MEDIAMTX_HLS_ADDRESS: this.addresses.hls,
        RECORDING_DIRECTORY: this.getRecordingPath(),
      },
    );
    this.recorder = this.runProgram('mediamtx', [configPath]);
    await this.recorder.waitForOutput(/\[API\] listener opened/);
  }

  killRecorder() {
    return this.recorder.stop('SIGKILL');
  }

  listRecordings(streamName: string) {
    return readdir(this.getRecordingPath(streamName));
  }

  /** Makes an archive from copies of the oldest file that MediaMTX has recorded. */
  async copyRecording(streamName: string, startTimes: string[]) {
    const [fileName] = (await this.listRecordings(streamName)).sort();
    const content = await readFile(this.getRecordingPath(streamName, fileName));
    for (const startTime of startTimes) {
      await writeFile(
        this.getRecordingPath(
          streamName,
          `${Date.parse(startTime) / 1000}-000001.mp4`,
        ),
        content,
      );
    }
  }

  getOutput() {
    return this.programs.map(program => program.getOutput()).join('\n');
  }

  async stop() {
    await Promise.all(this.programs.map(program => program.stop()));
    await rm(this.directory, { recursive: true });
  }

  private getRecordingPath(...names: string[]) {
    return path.join(this.directory, 'recordings', ...names);
  }

  private runProgram(name: string, programArguments: string[]) {
    const program = startProgram(name, programArguments, {
      workingDirectory: this.directory,
    });
    this.programs.push(program);
    return program;
  }
}
