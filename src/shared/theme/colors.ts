export const lightColors = {
  brand: '#15803D',
  brandTint: '#EBF7EF',
  payment: '#15803D',
  paymentTint: '#EBF7EF',
  debt: '#C4384B',
  debtTint: '#FDEFF1',
  error: '#C4384B',
  errorTint: '#FDEFF1',
  warning: '#9A6206',
  warningTint: '#FEF5E3',
  cheque: '#2E5FBF',
  chequeTint: '#E9EFFC',
  info: '#2E5FBF',
  infoTint: '#E9EFFC',
  neutral: '#4A5A78',
  neutralTint: '#F1F2F5',
  /** Text and icons on a solid fill of any tone. */
  onBrand: '#FFFFFF',
  totalCard: '#15803D',
  onTotalCard: '#FFFFFF',
  /** Pure black or white, as Apple requires of its sign-in button. */
  page: '#F5F7FB',
  pageTop: '#E6F1EC',
  card: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  text: '#101C36',
  textSecondary: '#4A5A78',
  inputFill: '#101C360D',
  divider: '#101C3614',
  border: '#101C3629',
  scrim: '#101C3673',
  switchTrack: '#8793A8',
  switchThumb: '#FFFFFF',
  /** For chart areas, where `warning` reads as brown. Too light for text. */
  chartWarning: '#E58A2E',
  chartCaution: '#E6C84A',
  chatBackground: '#EFEAE2',
  chatBubble: '#D9FDD3',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  brand: '#4ADE80',
  brandTint: '#14532D',
  payment: '#4ADE80',
  paymentTint: '#14532D',
  debt: '#F87171',
  debtTint: '#5A1D24',
  error: '#F87171',
  errorTint: '#5A1D24',
  warning: '#FBBF24',
  warningTint: '#3A2A06',
  cheque: '#7FA9F0',
  chequeTint: '#1C2C4A',
  info: '#7FA9F0',
  infoTint: '#1C2C4A',
  neutral: '#93A3BC',
  neutralTint: '#232E41',
  onBrand: '#06240F',
  totalCard: '#14532D',
  onTotalCard: '#FFFFFF',
  page: '#0B1120',
  pageTop: '#0E1F24',
  card: '#162032',
  selectedSegment: '#0B1120',
  text: '#E6ECF6',
  textSecondary: '#93A3BC',
  inputFill: '#94AAC81A',
  divider: '#2A3A52',
  border: '#3A4C68',
  scrim: '#000000A6',
  switchTrack: '#5F708C',
  switchThumb: '#FFFFFF',
  chartWarning: '#FB9E3C',
  chartCaution: '#FDE468',
  chatBackground: '#111B21',
  chatBubble: '#0B3D32',
};

export const TONES = [
  'brand',
  'payment',
  'debt',
  'error',
  'warning',
  'cheque',
  'info',
  'neutral',
] as const;

/** A semantic colour. Each has a background named `${tone}Tint`. */
export type Tone = (typeof TONES)[number];

export interface AvatarColors {
  background: string;
  text: string;
}

export const lightAvatarColors: AvatarColors[] = [
  { background: '#DFE8FA', text: '#2B4F9E' },
  { background: '#FCEBDA', text: '#93460C' },
  { background: '#DDF0E6', text: '#1E6647' },
  { background: '#F3E1F1', text: '#833678' },
  { background: '#DBEFF5', text: '#17627A' },
  { background: '#E6E3F8', text: '#53459F' },
];

export const darkAvatarColors: AvatarColors[] = [
  { background: '#25324F', text: '#A9C1F5' },
  { background: '#47331F', text: '#F5C38B' },
  { background: '#224036', text: '#93DBB8' },
  { background: '#422741', text: '#E8A9DF' },
  { background: '#1E3B46', text: '#8CD2E8' },
  { background: '#302B50', text: '#BFB4F5' },
];
