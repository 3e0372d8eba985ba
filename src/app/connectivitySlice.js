import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isServerReachable: true, isSocketConnected: false },
  reducers: {
    networkChanged(state, { payload }) {
      state.isNetworkConnected = payload;
    },
    serverReachabilityChanged(state, { payload }) {
      state.isServerReachable = payload;
    },
    socketChanged(state, { payload }) {
      state.isSocketConnected = payload;
    },
  },
  selectors: {
    selectIsNetworkConnected: (state) => state.isNetworkConnected,
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isServerReachable,
    selectIsSocketConnected: (state) => state.isSocketConnected,
  },
});

export const { networkChanged, serverReachabilityChanged, socketChanged } =
  connectivitySlice.actions;
export const { selectIsNetworkConnected, selectIsOffline, selectIsSocketConnected } =
  connectivitySlice.selectors;
