const H264_PARAMETERS = 'packetization-mode=1;profile-level-id=42e01f';

/** A media server sends ICE checks to each candidate, wherever it points. */
export function removeCandidates(sdp: string): string {
  return sdp.replaceAll(/^.*a=(?:candidate:|end-of-candidates).*\r?\n?/gim, '');
}

function normalizeMediaSection(section: string): string {
  return [...section.matchAll(/^a=rtpmap:(\d+) H264\/.*/gim)].reduce(
    (text, [line, payloadType]) =>
      text
        .replace(new RegExp(`^a=fmtp:${payloadType} .*\r?\n`, 'm'), '')
        .replace(line, `$&\r\na=fmtp:${payloadType} ${H264_PARAMETERS}`),
    section,
  );
}

/**
 * Declares H.264 as Constrained Baseline, which every phone accepts. A decoder
 * reads the panel's real profile from the stream.
 */
export function normalizeH264Parameters(sdp: string): string {
  return sdp
    .split(/^(?=m=)/m)
    .map(normalizeMediaSection)
    .join('');
}
