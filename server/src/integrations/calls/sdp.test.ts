import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeH264Parameters, removeCandidates } from './sdp';

const OTHER_LINES = ['a=sendrecv', 'a=rtpmap:8 PCMA/8000', 'a=fmtp:1010 $&'];

function joinLines(lines, lineEnd = '\r\n') {
  return lines.map(line => line + lineEnd).join('');
}

test('every candidate is removed, and every other line is kept', () => {
  const candidate = fc
    .tuple(fc.constantFrom('a=candidate:', ' A=Candidate:'), fc.string())
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(
      fc.array(fc.oneof(candidate, fc.constantFrom(...OTHER_LINES))),
      fc.constantFrom('\n', '\r\n'),
      (lines, lineEnd) => {
        expect(removeCandidates(joinLines(lines, lineEnd))).toBe(
          joinLines(
            lines.filter(line => OTHER_LINES.includes(line)),
            lineEnd,
          ),
        );
      },
    ),
  );
});

test('each H.264 payload type gets one baseline format line', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 96, max: 127 }), { minLength: 1 }),
      fc.boolean(),
      (payloadTypes, hasFormat) => {
        const sdp = normalizeH264Parameters(
          joinLines([
            'm=video 9 RTP/AVP',
            ...OTHER_LINES,
            ...payloadTypes.flatMap(type => [
              ...(hasFormat ? [`a=fmtp:${type} profile-level-id=640028`] : []),
              `a=rtpmap:${type} H264/90000`,
            ]),
          ]),
        );
        expect(sdp).toContain(joinLines(OTHER_LINES));
        expect(sdp.match(/profile-level-id=\w+/g)).toEqual(
          payloadTypes.map(() => 'profile-level-id=42e01f'),
        );
        expect(normalizeH264Parameters(sdp)).toBe(sdp);
      },
    ),
  );
});
