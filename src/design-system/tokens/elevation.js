export const lightElevation = {
  level1: { boxShadow: '0px 2px 8px rgba(23, 16, 41, 0.04)' },
  level2: { boxShadow: '0px 6px 16px rgba(23, 16, 41, 0.22)' },
  level3: { boxShadow: '0px 8px 24px rgba(23, 16, 41, 0.16)' },
};

/** Shadows are invisible on the dark background; outlines separate surfaces instead. */
export const darkElevation = { level1: {}, level2: {}, level3: {} };
