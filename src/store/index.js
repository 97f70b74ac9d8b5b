import { configureStore } from '@reduxjs/toolkit';

import sessionReducer from './sessionSlice';

export const createStore = () =>
  configureStore({ reducer: { session: sessionReducer } });
