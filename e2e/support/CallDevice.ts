import { expect, type Page } from '@playwright/test';
import type { Subscriber } from '../../dev/seed/subscribers';
import { AppDriver } from './AppDriver';
import { findChromium } from './chromium';

/** Options of a test file that places calls. The fake microphone plays a tone. */
export const CALL_TEST_OPTIONS = {
  permissions: ['microphone'],
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
    ],
  },
};

const OBSERVER_SCRIPT = `
  window.peerConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy: window.iceTransportPolicy });
      peerConnections.push(this);
    }
  };
  window.microphoneTracks = [];
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async constraints => {
    if (window.isMicrophoneDenied) {
      throw new DOMException('Permission denied', 'NotAllowedError');
    }
    const stream = await getUserMedia(constraints);
    microphoneTracks.push(...stream.getTracks());
    return stream;
  };`;

/** The app on one device, with its WebRTC connections observed. */
export class CallDevice extends AppDriver {
  constructor(private readonly devicePage: Page) {
    super(devicePage);
  }

  override async openSignedIn(subscriber: Subscriber) {
    await this.devicePage.addInitScript(OBSERVER_SCRIPT);
    await super.openSignedIn(subscriber);
  }

  getCallScreen() {
    return this.devicePage.getByRole('dialog', { name: 'Intercom call' });
  }

  denyMicrophone() {
    return this.devicePage.evaluate('window.isMicrophoneDenied = true');
  }

  /** Lets later connections use only TURN, as on a network that blocks UDP. */
  requireRelay() {
    return this.devicePage.evaluate('window.iceTransportPolicy = "relay"');
  }

  listMicrophoneStates(): Promise<string[]> {
    return this.devicePage.evaluate(
      'microphoneTracks.map(track => track.readyState)',
    );
  }

  async openDoorLog() {
    await this.openTab('Menu');
    await this.getButton('Door log').click();
  }

  /** Waits until the newest connection decodes video, and the screen plays it. */
  async expectVideo() {
    await expect
      .poll(() => this.getInboundStatistic('framesDecoded'))
      .toBeGreaterThan(5);
    await expect
      .poll(() =>
        this.getCallScreen()
          .locator('video')
          .evaluate(video => !video.paused && video.videoWidth > 0),
      )
      .toBe(true);
  }

  /** Waits until the newest connection plays audio that is not silence. */
  async expectAudio() {
    await expect
      .poll(() => this.getInboundStatistic('totalAudioEnergy'))
      .toBeGreaterThan(0.001);
  }

  async answerCall() {
    await this.getButton('Answer').click();
    await expect(this.getCallScreen().getByText(/^0:\d\d$/)).toBeVisible();
  }

  private getInboundStatistic(name: string): Promise<number> {
    return this.devicePage.evaluate(async statisticName => {
      const reports = await window.peerConnections.at(-1)?.getStats();
      return [...(reports?.values() ?? [])]
        .filter(report => report.type === 'inbound-rtp')
        .reduce((sum, report) => sum + (report[statisticName] ?? 0), 0);
    }, name);
  }
}
