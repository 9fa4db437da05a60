import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadConfig } from '../../config';
import { normalizeH264Parameters, removeCandidates } from './sdp';
import { createIceServers } from './turn';

const joinLines = (...lines) => lines.map(line => `${line}\r\n`).join('');

test('removes every candidate of a description', () => {
  const sdp = joinLines(
    'v=0',
    'a=candidate:1 1 udp 1 192.0.2.1 9 typ host',
    ' A=Candidate:2',
    'a=end-of-candidates',
    'a=mid:0',
  );

  expect(removeCandidates(sdp)).toBe(joinLines('v=0', 'a=mid:0'));
});

test("rewrites a panel's H.264 parameters, and not the audio's with the same payload type", () => {
  const audioLines = [
    'm=audio 9 RTP/AVP 96',
    'a=rtpmap:96 telephone-event/8000',
    'a=fmtp:96 0-15',
  ];
  const [videoLine, firstCodec, secondCodec] = [
    'm=video 9 RTP/AVP 96 97',
    'a=rtpmap:96 H264/90000',
    'a=rtpmap:97 h264/90000',
  ];
  const parameters = 'packetization-mode=1;profile-level-id=42e01f';

  expect(
    normalizeH264Parameters(
      joinLines(
        ...audioLines,
        videoLine,
        firstCodec,
        'a=fmtp:96 profile-level-id=640028',
        secondCodec,
      ),
    ),
  ).toBe(
    joinLines(
      ...audioLines,
      videoLine,
      firstCodec,
      `a=fmtp:96 ${parameters}`,
      secondCodec,
      `a=fmtp:97 ${parameters}`,
    ),
  );
});

test('TURN credentials expire after 10 minutes and do not reveal the secret', () => {
  const config = { TURN_URLS: ['turn:turn.example'], TURN_SECRET: 'secret' };
  const startSeconds = Math.floor(Date.now() / 1000);
  const [{ username, credential }] = createIceServers(config, 'call');

  const issueSeconds = Number.parseInt(username, 10) - 600;
  expect(issueSeconds).toBeGreaterThanOrEqual(startSeconds);
  expect(issueSeconds).toBeLessThanOrEqual(Date.now() / 1000);
  expect(credential).toBe(
    createHmac('sha1', 'secret').update(username).digest('base64'),
  );
});

test('a partly configured gateway is reported with the other configuration errors', () => {
  expect(() =>
    loadConfig({
      JANUS_URL: 'ws://127.0.0.1:8188',
      TURN_URLS: 'turn:turn.example',
    }),
  ).toThrow(/DATABASE_URL.*JANUS_API_SECRET.*JANUS_SIP_PASSWORD.*TURN_SECRET/s);
});
