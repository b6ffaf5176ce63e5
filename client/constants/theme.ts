import type { TextStyle } from 'react-native';

const light = {
  page: '#FFFFFF',
  surface: '#FFFFFF',
  field: '#F8F9FA',
  /** Either side of the app's column in a wide window. */
  backdrop: '#F1ECEE',
  text: '#212121',
  muted: '#6B6B6B',
  border: '#E0E0E0',
  /** The outline of a control, which must stand out more than a divider. */
  outline: '#8E8E8E',
  scrim: 'rgba(0, 0, 0, 0.45)',
  onBrand: '#FFFFFF',
  accent: '#C81E5E',
  accentTint: '#FBEDF2',
  success: '#1B7431',
  successTint: '#E8F5EB',
  warning: '#8A5300',
  warningTint: '#FFF4DF',
  danger: '#C62828',
  dangerTint: '#FBECEC',
  mutedTint: '#F1F2F3',
  star: '#E08A00',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#121212',
  surface: '#1E1E1E',
  field: '#121212',
  backdrop: '#050505',
  text: '#ECEDEE',
  muted: '#9BA1A6',
  border: '#333333',
  outline: '#6F7377',
  scrim: 'rgba(0, 0, 0, 0.65)',
  onBrand: '#FFFFFF',
  accent: '#F26B6E',
  accentTint: '#362425',
  success: '#5CCB76',
  successTint: '#1F2F23',
  warning: '#FFB333',
  warningTint: '#382D1A',
  danger: '#FF8A80',
  dangerTint: '#392322',
  mutedTint: '#2A2A2A',
  star: '#FFB333',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** A meaning with a colour for text and icons, and a `${tone}Tint` to put behind them. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

export const BRAND = {
  rose: '#C81E5E',
  gradient: ['#C81E5E', '#D13A52'],
  /** Behind a control that sits on the gradient. Dark, so that white stays readable. */
  veil: 'rgba(0, 0, 0, 0.16)',
} as const;

export const SPACE = { xxs: 4, xs: 6, sm: 10, md: 14, lg: 18, xl: 22, xxl: 28, xxxl: 34 } as const;
export const RADIUS = { input: 10, card: 20, sheet: 34, round: 999 } as const;
export const SIZE = { target: 44, button: 50, input: 52, tabBar: 70, tabBarInset: 16, column: 480 } as const;

/** In the dark a shadow does not show, so a faint rim parts what floats from the map. */
const RIM = '0 0 0 1px rgba(255, 255, 255, 0.1)';

export const SHADOW = {
  soft: { boxShadow: `${RIM}, 0 2px 10px rgba(0, 0, 0, 0.14)` },
  floating: { boxShadow: `${RIM}, 0 6px 24px rgba(0, 0, 0, 0.2)` },
} as const;

export const FONT = { regular: 'Nunito_400Regular', bold: 'Nunito_700Bold', heavy: 'Nunito_800ExtraBold' } as const;

export const TYPE = {
  display: { fontFamily: FONT.heavy, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: FONT.heavy, fontSize: 26, lineHeight: 33 },
  title: { fontFamily: FONT.heavy, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT.bold, fontSize: 11, lineHeight: 16, letterSpacing: 1.1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
