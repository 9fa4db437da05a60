import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  sessionEnded,
  type SessionState,
  sessionStarted,
} from './sessionSlice';

/** The fields of a form that differ from their defaults. */
export type FormDraft = Record<string, unknown>;

interface UserData {
  selectedContractId?: string;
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
        }
      });
  },
});

export const { contractSelected, contractDeselected, draftChanged } =
  userDataSlice.actions;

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

export function selectDraft(
  state: SelectorState,
  draftKey: string,
): FormDraft | undefined {
  return selectUserData(state)?.drafts[draftKey];
}
