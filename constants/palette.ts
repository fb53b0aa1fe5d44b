export interface Palette {
  scheme: 'light' | 'dark';
  page: string;
  surface: string;
  /** A tone that stands out from `surface`: tracks, thumbs and placeholders. */
  raised: string;
  text: string;
  muted: string;
  /** For bars, dots and icons. Too faint for text. */
  accent: string;
  accentText: string;
  filled: string;
  onFilled: string;
  danger: string;
  dangerFilled: string;
  tabBar: string;
  idleTab: string;
  scrim: string;
}

const SHARED = {
  accent: '#7B68EE',
  filled: '#6A55E0',
  onFilled: '#FFFFFF',
  dangerFilled: '#C62828',
  scrim: '#000000B3',
};

export const PALETTES: Record<Palette['scheme'], Palette> = {
  dark: {
    ...SHARED,
    scheme: 'dark',
    page: '#121212',
    surface: '#1E1E1E',
    raised: '#333333',
    text: '#FFFFFF',
    muted: '#9E9E9E',
    accentText: '#9585F5',
    danger: '#FF6B6B',
    tabBar: '#1A1A1A',
    idleTab: '#8A8A8A',
  },
  light: {
    ...SHARED,
    scheme: 'light',
    page: '#FFFFFF',
    surface: '#F5F5F5',
    raised: '#E0E0E0',
    text: '#000000',
    muted: '#6E6E6E',
    accentText: '#6A55E0',
    danger: '#C62828',
    tabBar: '#F5F5F5',
    idleTab: '#6E6E6E',
  },
};

/** The palette's colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'accentText' | 'danger' | 'onFilled';
