import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getLoopPath } from '../../../dev/fakes/media/loopFormat';
import type { Program } from './programs';

const CREDENTIALS = { user: 'admin', pass: 'camera-secret' };

/**
 * Starts an H.264 and AAC camera at `address`, and returns its URL. ffmpeg cannot
 * serve RTSP, so it publishes to a MediaMTX of the camera's own.
 */
export async function startRtspCamera(
  directory: string,
  address: string,
  runProgram: (name: string, programArguments: string[]) => Program,
) {
  const sourceUrl = `rtsp://${CREDENTIALS.user}:${CREDENTIALS.pass}@${address}/camera`;
  const configPath = path.join(directory, 'camera.yml');
  await writeFile(
    configPath,
    JSON.stringify({
      authInternalUsers: [
        {
          ...CREDENTIALS,
          permissions: [{ action: 'publish' }, { action: 'read' }],
        },
      ],
      rtspAddress: address,
      rtspTransports: ['tcp'],
      rtmp: false,
      hls: false,
      webrtc: false,
      srt: false,
      paths: { camera: {} },
    }),
  );
  const rtspServer = runProgram('mediamtx', [configPath]);
  await rtspServer.waitForOutput(/listener opened/);
  runProgram('ffmpeg', [
    ...'-v error -re -stream_loop -1 -i'.split(' '),
    getLoopPath('courtyard', 'mp4'),
    ...'-c copy -rtsp_transport tcp -f rtsp'.split(' '),
    sourceUrl,
  ]);
  await rtspServer.waitForOutput(/is publishing/);
  return sourceUrl;
}
