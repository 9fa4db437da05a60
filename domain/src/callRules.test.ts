import { expect, test } from 'vitest';
import { getCurrentCallState, getNextCallState } from './callRules';

test.each([
  ['ringing', 29_999, 'ringing'],
  ['ringing', 30_000, 'missed'],
  ['answered', 45_000, 'answered'],
  ['answered', 300_000, 'ended'],
  ['declined', 45_000, 'declined'],
])(
  'a call stored as %s is, after %i ms, %s',
  (state, elapsedMs, expectedState) => {
    expect(getCurrentCallState(state, elapsedMs)).toBe(expectedState);
  },
);

test('opening the door ends a ring, and not a conversation', () => {
  expect(getNextCallState('ringing', 'openDoor')).toBe('ended');
  expect(getNextCallState('answered', 'openDoor')).toBeNull();
});
