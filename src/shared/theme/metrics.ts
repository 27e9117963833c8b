export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 40, gutter: 16 };

export const radii = { tag: 6, input: 12, button: 16, card: 24, sheet: 28, full: 999 };

export const sizes = {
  touchTarget: 44,
  iconBadge: 36,
  avatar: 44,
  input: 48,
  button: 52,
  compactRow: 58,
  row: 68,
  /** Bottom padding that lets a list's last row scroll clear of the raised tab button. */
  tabBarClearance: 96,
};

export const motion = { pressScale: 0.96, pressDurationMs: 100, entranceDurationMs: 240 };

export const lightShadows = {
  card: '0 6px 24px #101C3614',
  /** Falls only downwards, so that it does not darken the row above. */
  lastRow: '0 18px 22px -8px #101C3612',
  control: '0 1px 6px #101C3614',
  selectedSegment: '0 1px 4px #101C3624',
  floating: '0 6px 16px #101C363D',
  bar: '0 -4px 20px #101C360F',
};

export const darkShadows: typeof lightShadows = {
  card: '0 6px 24px #00000033',
  lastRow: '0 18px 22px -8px #00000033',
  control: '0 1px 6px #00000033',
  selectedSegment: '0 0 0 1px #5F708C',
  floating: '0 6px 16px #00000080',
  bar: '0 -4px 20px #00000059',
};
