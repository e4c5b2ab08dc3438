import type { TextStyle } from 'react-native';

const light = {
  page: '#f2f2f7',
  card: '#ffffff',
  fill: 'rgba(118,118,128,0.12)',
  hairline: 'rgba(60,60,67,0.2)',
  outline: '#8b8b91',
  backdrop: 'rgba(0,0,0,0.45)',
  /** Grounds for alerts and notices. A tint of the deepened amber would be beige. */
  overdue: 'rgba(255,59,48,0.12)',
  dueSoon: 'rgba(255,170,0,0.17)',
  notice: 'rgba(0,98,198,0.1)',
  text: '#000000',
  muted: '#656569',
  /** Text on a filled button. */
  inverse: '#ffffff',
  action: '#0062c6',
  good: '#1a7531',
  pending: '#9c12e2',
  adopted: '#006d77',
  warning: '#925900',
  danger: '#c90b00',
};
export type Palette = typeof light;

const dark: Palette = {
  page: '#000000',
  card: '#1c1c1e',
  fill: 'rgba(118,118,128,0.24)',
  hairline: 'rgba(120,120,128,0.4)',
  outline: '#67676c',
  backdrop: 'rgba(0,0,0,0.7)',
  overdue: '#3d1f1e',
  dueSoon: '#3a2e14',
  notice: '#17293d',
  text: '#ffffff',
  muted: '#99999f',
  inverse: '#000000',
  action: '#3b9dff',
  good: '#30d158',
  pending: '#ca76f4',
  adopted: '#40c8e0',
  warning: '#ff9f0a',
  danger: '#ff6960',
};

export const palettes = { light, dark };

/** The colours that text and icons may take. `warning` and `danger` belong to alerts. */
export type Tone = Exclude<
  keyof Palette,
  'page' | 'card' | 'fill' | 'hairline' | 'outline' | 'backdrop' | 'overdue' | 'dueSoon' | 'notice'
>;

/** A ground faint enough that its own colour still reads on it. */
export const tintOf = (hexColor: string) => `${hexColor}1a`;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { field: 12, card: 16, dialog: 20, pill: 999 } as const;
export const size = {
  target: 44,
  button: 50,
  field: 52,
  avatar: 56,
  listPane: 360,
  dialog: 440,
  form: 640,
  tablet: 768,
  page: 960,
} as const;

export const cardShadow = '0 1px 4px rgba(0,0,0,0.05)';
export const toastShadow = '0 8px 28px rgba(0,0,0,0.22)';

export const typefaces = { regular: 'Inter', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

export const textStyles = {
  largeTitle: { fontFamily: typefaces.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.7 },
  dogName: { fontFamily: typefaces.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  figure: {
    fontFamily: typefaces.bold,
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: typefaces.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  strong: { fontFamily: typefaces.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: typefaces.regular, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  detail: { fontFamily: typefaces.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  detailStrong: {
    fontFamily: typefaces.semibold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  small: { fontFamily: typefaces.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: typefaces.semibold, fontSize: 12, lineHeight: 16 },
  groupLabel: {
    fontFamily: typefaces.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextKind = keyof typeof textStyles;
