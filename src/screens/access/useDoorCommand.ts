import {
  API_TIMEOUT_MS,
  DOOR_BUTTON_COOLDOWN_MS,
  type DoorResult,
} from '@domivo/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { useContract } from '../../hooks/useAccount';
import { useCountdown } from '../../hooks/useCountdown';
import { type ApiErrorCode, toApiError } from '../../services/apiError';
import {
  type Door,
  useOpenDoorMutation,
} from '../../services/endpoints/doorsApi';

export type DoorOutcome = DoorResult | 'throttled';

interface DoorCommandState {
  isPending: boolean;
  isCoolingDown: boolean;
  /** The latest command's outcome, while it is recent. */
  outcome: DoorOutcome | undefined;
  openDoor(): void;
}

const FAILURE_DISPLAY_MS = 15_000;

/** After any other error, the command may have reached the device. */
const REFUSAL_OUTCOMES: Partial<Record<ApiErrorCode, DoorOutcome>> = {
  not_found: 'failed',
  too_many_requests: 'throttled',
};

/** Every button of one door shares this state. */
export function useDoorCommand(door: Door): DoorCommandState {
  const contractId = useContract().id;
  const isRequestRunning = useRef(false);
  const [sendCommand, command] = useOpenDoorMutation({
    fixedCacheKey: door.id,
  });
  const { data, error, startedTimeStamp: startedAtMs = 0 } = command;
  const outcome = error
    ? (REFUSAL_OUTCOMES[toApiError(error).code] ?? 'unconfirmed')
    : data?.result;
  // A failed request has no completion time.
  const completedAtMs =
    command.fulfilledTimeStamp ?? startedAtMs + API_TIMEOUT_MS;
  const cooldownSeconds = useCountdown(startedAtMs + DOOR_BUTTON_COOLDOWN_MS);
  const displaySeconds = useCountdown(
    completedAtMs +
      (outcome === 'opened' ? DOOR_BUTTON_COOLDOWN_MS : FAILURE_DISPLAY_MS),
  );

  return {
    isPending: command.isLoading,
    isCoolingDown: cooldownSeconds > 0,
    outcome: displaySeconds > 0 ? outcome : undefined,
    async openDoor() {
      // A second tap can arrive before the render that disables the button.
      if (isRequestRunning.current) {
        return;
      }
      isRequestRunning.current = true;
      // Each tap has a new key: a reused one would replay an old "opened".
      await sendCommand({ door, contractId, idempotencyKey: nanoid() });
      isRequestRunning.current = false;
    },
  };
}
