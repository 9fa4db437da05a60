# A MediaMTX on the call gateway's host shows a panel's camera while its call
# rings. docs/call-gateway.md explains the placeholders.

# The Domivo server is the only user. It passes each phone's offer on.
authInternalUsers:
  - user: domivo
    pass: '@PREVIEW_PASSWORD@'
    permissions:
      - action: api
      - action: read

# CALL_PREVIEW_API_URL. The server adds an on-demand path for each call.
api: true
apiAddress: '@JANUS_API_ADDRESS@:8890'
apiAllowOrigins: []

# CALL_PREVIEW_URL
webrtc: true
webrtcAddress: '@JANUS_API_ADDRESS@:8889'
webrtcAllowOrigins: []
# Phones receive the video from this port, directly or through coturn.
webrtcLocalUDPAddress: '@MEDIA_ADDRESS@:8189'
webrtcIPsFromInterfaces: false
webrtcAdditionalHosts: ['@MEDIA_ADDRESS@']

# These are listeners. Cameras are pulled without them.
hls: false
rtmp: false
rtsp: false
srt: false

pathDefaults:
  rtspTransport: tcp
