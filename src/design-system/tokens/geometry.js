import { Platform } from 'react-native';

export const spacing = { 4: 4, 8: 8, 12: 12, 16: 16, 20: 20, 24: 24, 32: 32, 40: 40 };

export const radii = {
  tile: 10,
  control: 14,
  panel: 16,
  floating: 20,
  modal: 24,
  banner: 32,
  full: 999,
};

export const SCREEN_MARGIN = 16;
export const PANEL_GAP = 12;
export const PANEL_PADDING = 14;
export const MIN_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;

/** Bottom padding that lets the last row of a list scroll clear of a FloatingActionButton. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** Returns the `hitSlop` that extends a control of `size` points to MIN_TARGET_SIZE. */
export function getHitSlop(size) {
  return Math.max(0, (MIN_TARGET_SIZE - size) / 2);
}
