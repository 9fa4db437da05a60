import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, Linking } from 'react-native';
import { App } from '../../../App';
import { FakeApi } from './FakeApi';
import { FakePlatform } from './FakePlatform';
import { FakeWebSocket } from './FakeWebSocket';
import { SERVER_TIME, USER_ID } from './fixtures';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 5;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the renders, requests and writes that follow from it. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
  });
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

/** Presses the last match, which is the one in a dialog if one is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await runAndSettle();
}

export async function typeText(label: string, text: string) {
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Returns a function that emits an event of a module that the preset mocks. */
function createEmitter(module: typeof AppState | typeof Linking) {
  const listeners = new Set<(event: unknown) => void>();
  jest.mocked(module.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event: unknown) =>
    runAndSettle(() => listeners.forEach(listener => listener(event)));
}

/** The real App on fake timers, in-memory adapters and an in-memory server. */
export class TestApp {
  api = new FakeApi();
  platform = new FakePlatform();
  emitAppState = createEmitter(AppState);
  emitLink = createEmitter(Linking);

  constructor() {
    jest.useFakeTimers({ now: new Date(SERVER_TIME) });
    axios.defaults.adapter = this.api.handleRequest;
    FakeWebSocket.installGlobal();
  }

  async launch(initialUrl: string | null = null) {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
    render(<App platform={this.platform} apiUrl="https://api.domivo.test" />);
    await runAndSettle();
  }

  /** Stops the app without warning and starts it on the same storage. */
  async relaunch(initialUrl?: string) {
    screen.unmount();
    jest.clearAllTimers();
    this.api.requests = [];
    await this.launch(initialUrl);
  }

  async signIn(userId = USER_ID) {
    this.platform.browser.signIn.mockResolvedValue(
      this.api.issueTokens(userId),
    );
    await pressControl('Sign in');
  }

  async launchAndSignIn() {
    await this.launch();
    this.api.requests = [];
    await this.signIn();
  }

  async signOut() {
    await pressControl(/^Menu/);
    await pressControl('Sign out');
    await pressControl('Sign out');
  }

  async expireSession() {
    this.api.revokeSessions();
    await this.emitAppState('active');
  }
}
