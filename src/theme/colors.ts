export const HUES = [
  'primary',
  'navy',
  'indigo',
  'purple',
  'success',
  'warning',
  'danger',
  'neutral',
] as const;
export type Hue = (typeof HUES)[number];

/** Each hue is readable on its tint, on `card` and on `page`. `onHue` is readable on each hue. */
export interface Colors extends Record<Hue, string> {
  tint: Record<Hue, string>;
  onHue: string;
  page: string;
  card: string;
  text: string;
  secondaryText: string;
  divider: string;
  inputBorder: string;
  headerStart: string;
  headerEnd: string;
  onHeader: string;
  /** Background of a control that lies on a header. */
  headerControl: string;
  backdrop: string;
}

export const LIGHT_COLORS: Colors = {
  primary: '#0065F4',
  navy: '#0A2A5E',
  indigo: '#4F39F6',
  purple: '#7A00D6',
  success: '#007A2D',
  warning: '#9B4E03',
  danger: '#82181A',
  neutral: '#5D5D5D',
  tint: {
    primary: '#EDF8FF',
    navy: '#E7ECF3',
    indigo: '#EDEBFE',
    purple: '#F3E8FF',
    success: '#E8F9EE',
    warning: '#FFF4E6',
    danger: '#FDEDED',
    neutral: '#F0F0F0',
  },
  onHue: '#FFFFFF',
  page: '#F6F6F6',
  card: '#FFFFFF',
  text: '#252525',
  secondaryText: '#6D6D6D',
  divider: '#E7E7E7',
  inputBorder: '#888888',
  headerStart: '#0065F4',
  headerEnd: '#0A2A5E',
  onHeader: '#FFFFFF',
  headerControl: 'rgba(7, 28, 66, 0.38)',
  backdrop: 'rgba(7, 20, 43, 0.55)',
};

export const DARK_COLORS: Colors = {
  primary: '#3996FF',
  navy: '#A9C4F0',
  indigo: '#A79CFF',
  purple: '#D6A8FF',
  success: '#A3E2B8',
  warning: '#FFCD99',
  danger: '#F5A6A6',
  neutral: '#C4C4C4',
  tint: {
    primary: '#07244E',
    navy: '#1A2A45',
    indigo: '#25214D',
    purple: '#311A47',
    success: '#0F2B18',
    warning: '#3B2206',
    danger: '#2C0B0B',
    neutral: '#2E2E2E',
  },
  onHue: '#07244E',
  page: '#121212',
  card: '#1E1E1E',
  text: '#FFFFFF',
  secondaryText: '#B0B0B0',
  divider: '#3D3D3D',
  inputBorder: '#888888',
  headerStart: '#0B4AA8',
  headerEnd: '#07244E',
  onHeader: '#FFFFFF',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};
