export type ColorScheme = 'dark' | 'light';

/** A material keeps one color in every diagram and picker, in both schemes. */
const MATERIAL_COLORS = {
  cellulose: '#A79F90',
  fiberglass: '#F09AAE',
  mineralWool: '#9A9A62',
  sprayFoam: '#EBD98B',
  board: '#8FC7E8',
  wood: '#C99A5B',
  drywall: '#D9D6CE',
  concrete: '#8A9099',
  vermiculite: '#B89B6A',
  roofing: '#59616B',
  metal: '#B8C2CC',
  soil: '#7A5C42',
  film: '#6FD0C8',
};

const SHARED_COLORS = {
  ...MATERIAL_COLORS,
  accent: '#FFC933',
  onAccent: '#1A1400',
  /** Texture strokes and outlines over a material color. */
  hatch: '#1A1400',
  backdrop: '#000000A6',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0F1215',
  surface: '#191D22',
  control: '#232930',
  border: '#313942',
  text: '#F3F1EC',
  secondaryText: '#A3ADB8',
  accentText: '#FFC933',
  success: '#5FD39A',
  warning: '#FFA559',
  danger: '#FF7A70',
  info: '#7DB9FF',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;
export type MaterialColor = keyof typeof MATERIAL_COLORS;
export type Tone = 'success' | 'warning' | 'danger' | 'info';

export const COLORS: Record<ColorScheme, Colors> = {
  dark: DARK_COLORS,
  light: {
    ...SHARED_COLORS,
    background: '#F5F3EE',
    surface: '#FFFFFF',
    control: '#ECE9E1',
    border: '#D8D4C9',
    text: '#16191D',
    secondaryText: '#565F69',
    accentText: '#7A5600',
    success: '#11703F',
    warning: '#9A4A00',
    danger: '#B3261E',
    info: '#1559B7',
  },
};

/** Returns a six-digit hex color at 12% opacity, the background for text of that color. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}
