import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** @type {'loading' | 'signedOut' | 'signedIn'} */
  status: 'loading',
  account: null,
  /** @type {'expired' | 'deleted' | null} */
  signOutReason: null,
  /** Prefills Sign in after a session expires. */
  lastEmail: '',
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: account }) => ({
      ...initialState,
      status: 'signedIn',
      account,
    }),
    signedOut: (state, { payload: signOutReason = null }) => ({
      ...initialState,
      status: 'signedOut',
      signOutReason,
      lastEmail: signOutReason === 'expired' ? state.account.email : '',
    }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;

export const selectSession = state => state.session;

export default sessionSlice.reducer;
