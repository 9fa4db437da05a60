import type { DoorKind } from '@domivo/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  sessionEnded,
  type SessionState,
  sessionStarted,
} from './sessionSlice';

/** The fields of a form that differ from their defaults. */
export type FormDraft = Record<string, unknown>;

/** By door id. */
type PinnedDoors = Record<string, DoorKind>;

interface UserData {
  selectedContractId?: string;
  /** Whether the current auth session has a push token on the server. */
  isDeviceRegistered?: boolean;
  pinnedDoors?: PinnedDoors;
  drafts: Record<string, FormDraft>;
}

/** By user id. An entry outlasts an expired session, but not a sign-out. */
export type UserDataState = Record<string, UserData>;

type UserAction<Payload> = PayloadAction<Payload & { userId: string }>;

const initialState: UserDataState = {};

export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {
    contractSelected(state, { payload }: UserAction<{ contractId: string }>) {
      const userData = state[payload.userId];
      if (userData) {
        userData.selectedContractId = payload.contractId;
      }
    },
    contractDeselected(state, { payload }: UserAction<{ contractId: string }>) {
      const userData = state[payload.userId];
      if (userData?.selectedContractId === payload.contractId) {
        delete userData.selectedContractId;
      }
    },
    doorPinToggled(
      state,
      { payload }: UserAction<{ doorId: string; kind: DoorKind }>,
    ) {
      const { userId, doorId, kind } = payload;
      const userData = state[userId];
      if (userData?.pinnedDoors?.[doorId]) {
        delete userData.pinnedDoors[doorId];
      } else if (userData) {
        userData.pinnedDoors = { ...userData.pinnedDoors, [doorId]: kind };
      }
    },
    deviceRegistered(state, { payload }: UserAction<object>) {
      const userData = state[payload.userId];
      if (userData) {
        userData.isDeviceRegistered = true;
      }
    },
    /** An empty draft is deleted. */
    draftChanged(
      state,
      { payload }: UserAction<{ draftKey: string; draft: FormDraft }>,
    ) {
      const drafts = state[payload.userId]?.drafts;
      if (drafts && Object.keys(payload.draft).length > 0) {
        drafts[payload.draftKey] = payload.draft;
      } else {
        delete drafts?.[payload.draftKey];
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state[payload.userId] ??= { drafts: {} };
      })
      .addCase(sessionEnded, (state, { payload }) => {
        if (payload.userId && payload.reason === 'signedOut') {
          delete state[payload.userId];
        } else if (payload.userId) {
          delete state[payload.userId]?.isDeviceRegistered;
        }
      });
  },
});

export const {
  contractSelected,
  contractDeselected,
  deviceRegistered,
  doorPinToggled,
  draftChanged,
} = userDataSlice.actions;

interface SelectorState {
  session: SessionState;
  userData: UserDataState;
}

function selectUserData({
  session,
  userData,
}: SelectorState): UserData | undefined {
  return session.userId ? userData[session.userId] : undefined;
}

export function selectContractId(state: SelectorState): string | undefined {
  return selectUserData(state)?.selectedContractId;
}

export function selectPinnedDoors(
  state: SelectorState,
): PinnedDoors | undefined {
  return selectUserData(state)?.pinnedDoors;
}

export function selectIsDeviceRegistered(state: SelectorState): boolean {
  return selectUserData(state)?.isDeviceRegistered ?? false;
}

export function selectDraft(
  state: SelectorState,
  draftKey: string,
): FormDraft | undefined {
  return selectUserData(state)?.drafts[draftKey];
}
