import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** False until the token and the cache have been read. */
  restored: boolean;
  token: string | null;
}

const initialState: SessionState = { restored: false, token: null };

/** Never persisted: the token's only lasting copy is in the vault. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload }: PayloadAction<string>) => ({ restored: true, token: payload }),
    signedIn: (_state, { payload }: PayloadAction<string>) => ({ restored: true, token: payload }),
    signedOut: () => ({ restored: true, token: null }),
  },
  selectors: {
    selectToken: (session) => session.token,
    selectIsRestored: (session) => session.restored,
  },
});

export const { sessionRestored, signedIn, signedOut } = sessionSlice.actions;
export const { selectToken, selectIsRestored } = sessionSlice.selectors;
