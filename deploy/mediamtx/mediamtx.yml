# MediaMTX pulls and records the channels and cameras. See docs/video.md.

# The Domivo server decides every request, including those to the control API.
authMethod: http
authHTTPAddress: '@SERVER_URL@/media/authorize'
authHTTPExclude: []

# MEDIA_API_URL and MEDIA_PLAYBACK_URL. Only the Domivo server uses them.
api: true
apiAddress: '@MEDIAMTX_API_ADDRESS@'
apiAllowOrigins: []
playback: true
playbackAddress: '@MEDIAMTX_PLAYBACK_ADDRESS@'
playbackAllowOrigins: []

# MEDIA_URL, behind a proxy that adds TLS.
hls: true
hlsAddress: '@MEDIAMTX_HLS_ADDRESS@'
# Low-latency HLS would ask for authorization five times a second per viewer.
hlsVariant: fmp4
hlsSegmentDuration: 4s
# Otherwise the first viewer of a stream waits for its first segments.
hlsAlwaysRemux: true

# These are listeners. Sources are pulled over these protocols without them.
rtsp: false
rtmp: false
srt: false
webrtc: false

pathDefaults:
  rtspTransport: tcp
  recordPath: '@RECORDING_DIRECTORY@/%path/%s-%f'
  # The server sets each stream's retention. The default of one day would delete
  # older footage at start-up, before the server has restored the streams.
  recordDeleteAfter: 0s

paths:
  # Keeps the archive readable until then.
  '~^(camera|channel)-':
