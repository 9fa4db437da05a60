import type { Help } from '@domivo/domain';
import { createSlice } from '@reduxjs/toolkit';
import { helpApi } from '../services/endpoints/helpApi';

/** The latest public help. Unlike the cache, it outlasts a sign-out. */
interface StoredHelp {
  data?: Help;
  fulfilledTimeStamp?: number;
}

const initialState: StoredHelp = {};

export const helpSlice = createSlice({
  name: 'help',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(
      helpApi.endpoints.getHelp.matchFulfilled,
      (state, { payload, meta }) => {
        state.data = payload;
        state.fulfilledTimeStamp = meta.fulfilledTimeStamp;
      },
    );
  },
});
