import { HOUR_MS } from '@domivo/domain';
import { Playback } from './Playback';

const parseTime = time => Date.parse(`2025-03-04T${time}Z`);
const advanceTime = jest.advanceTimersByTimeAsync;

let loadWindow;
let playback;

const getUrl = () => playback.getState().source?.url;

async function playFor(durationSeconds) {
  await advanceTime(0);
  for (let second = 1; second <= durationSeconds; second++) {
    jest.advanceTimersByTime(1000);
    playback.handleProgress(second);
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: parseTime('12:00:12') });
  loadWindow = jest.fn(async startTime => ({
    url: startTime?.slice(11, 19) ?? 'live',
    startsAt: startTime ?? new Date().toISOString(),
    endsAt: startTime
      ? new Date(Date.parse(startTime) + HOUR_MS).toISOString()
      : null,
  }));
  playback = new Playback({ loadWindow, getServerTime: () => Date.now() });
  playback.setActive(true);
});

test.each([
  ['12:00:00', '11:10:00'],
  ['08:00:00', '07:10:00'],
])('ten minutes after %s, an hour back is %s', async (start, expectedUrl) => {
  playback.seekTo(parseTime(start));
  await playFor(600);
  playback.skipBy(-HOUR_MS);
  await advanceTime(0);
  expect(getUrl()).toBe(expectedUrl);
});

test('the end of a window opens the next, and then the live stream', async () => {
  playback.seekTo(parseTime('10:00:00'));
  for (const expectedUrl of ['10:00:00', '11:00:00', 'live']) {
    await advanceTime(0);
    expect(getUrl()).toBe(expectedUrl);
    playback.handleEnd();
  }
});

test('paused live TV continues from the archive', async () => {
  await playFor(5);
  playback.pause();
  await advanceTime(300_000);
  expect(loadWindow).toHaveBeenCalledTimes(1);
  playback.resume();
  await advanceTime(0);
  expect(getUrl()).toBe('12:00:05');
});

test('a short pause of live TV keeps its source', async () => {
  await playFor(5);
  const { source } = playback.getState();
  playback.pause();
  await advanceTime(5_000);
  playback.resume();
  expect(playback.getState()).toMatchObject({
    source,
    isLive: true,
    isPaused: false,
  });
});

test('a window that has grown continues from the last position played', async () => {
  loadWindow.mockImplementationOnce(async startsAt => ({
    url: 'growing',
    startsAt,
    endsAt: new Date().toISOString(),
  }));
  playback.seekTo(parseTime('11:59:00'));
  await playFor(180);
  expect(getUrl()).toBe('growing');
  playback.handleEnd();
  await advanceTime(0);
  expect(getUrl()).toBe('12:02:00');
});

test.each([
  ['03:00:00', 1],
  ['04:00:00', 2],
])(
  'a prefetch of 03:00:00 and a seek to %s make %i requests',
  async (time, expectedCount) => {
    loadWindow.mockClear();
    playback.prefetchWindow(parseTime('03:00:00'));
    playback.seekTo(parseTime(time));
    await advanceTime(0);
    expect(getUrl()).toBe(time);
    expect(loadWindow).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a late answer to an earlier seek is ignored', async () => {
  loadWindow.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 500, { url: 'late' })),
  );
  playback.seekTo(parseTime('03:00:00'));
  playback.seekTo(parseTime('04:00:00'));
  await advanceTime(1000);
  expect(getUrl()).toBe('04:00:00');
});

test('progress leaves the state object unchanged', async () => {
  await playFor(1);
  const state = playback.getState();
  playback.handleProgress(2);
  expect(playback.getState()).toBe(state);
});
