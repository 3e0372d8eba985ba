import { createSlice } from '@reduxjs/toolkit';

/** Settings of this device. They outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system' },
  reducers: {
    appearanceChanged(state, { payload }) {
      state.appearance = payload;
    },
  },
  selectors: { selectAppearance: (state) => state.appearance },
});

export const { appearanceChanged } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
