const sharedColors = {
  onPrimary: '#FFFFFF',
  gradientStart: '#6D29D9',
  gradientEnd: '#3B1585',
  onGradientSecondary: '#E9DEFF',
  onGradientContainer: 'rgba(255, 255, 255, 0.16)',
  onGradientInset: 'rgba(23, 8, 58, 0.36)',
  onGradientPositive: '#6EDD94',
  scrim: 'rgba(14, 11, 21, 0.6)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F8F6FC',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#EFEBF6',
  surfaceSelected: '#FFFFFF',
  outline: '#E6DFF2',
  outlineStrong: '#8D85A3',
  textPrimary: '#14111D',
  textSecondary: '#4B4860',
  textTertiary: '#66627B',
  primary: '#6D29D9',
  destructive: '#B42323',
};

export const darkColors = {
  ...sharedColors,
  background: '#0E0B15',
  surface: '#181322',
  surfaceRaised: '#211A2F',
  surfaceMuted: '#282138',
  surfaceSelected: '#40355A',
  outline: '#2F2742',
  outlineStrong: '#7A7292',
  textPrimary: '#F4F2F9',
  textSecondary: '#BBB5CC',
  textTertiary: '#9C95B2',
  primary: '#7C45E8',
  destructive: '#C93434',
};

export const lightTones = {
  violet: { text: '#6222C8', container: '#F0E9FC', graphic: '#7C3FE4' },
  blue: { text: '#0B5FB0', container: '#E5F0FC', graphic: '#2F86E0' },
  amber: { text: '#92500A', container: '#FDF1DA', graphic: '#C97A0C' },
  teal: { text: '#0A6B70', container: '#DFF5F4', graphic: '#11999E' },
  green: { text: '#166F36', container: '#E2F6E8', graphic: '#259A4E' },
  red: { text: '#B42323', container: '#FDEAEA', graphic: '#DC3B3B' },
  grey: { text: '#57536B', container: '#EFEDF4', graphic: '#8D85A3' },
};

export const darkTones = {
  violet: { text: '#C0A5FF', container: '#2C1F4B', graphic: '#9B6DFA' },
  blue: { text: '#86BFFA', container: '#172A45', graphic: '#4C9DF0' },
  amber: { text: '#F7C065', container: '#392A15', graphic: '#E59A2B' },
  teal: { text: '#62D9D6', container: '#123236', graphic: '#27B8B8' },
  green: { text: '#6EDD94', container: '#153222', graphic: '#3DBE6B' },
  red: { text: '#FB9595', container: '#3E1B22', graphic: '#F06262' },
  grey: { text: '#BBB5CC', container: '#2A2539', graphic: '#7A7292' },
};
