import { darkColors, lightColors, type Colors } from './colors';
import { darkMapColors, lightMapColors, type MapColors } from './mapColors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  mapColors: MapColors;
  shadows: Record<
    'marker' | 'floating' | 'sheet' | 'dialog',
    { boxShadow: string }
  >;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  mapColors: lightMapColors,
  shadows: {
    marker: { boxShadow: '0 2px 6px rgba(10, 20, 40, 0.25)' },
    floating: { boxShadow: '0 3px 12px rgba(10, 20, 40, 0.18)' },
    sheet: { boxShadow: '0 -4px 20px rgba(10, 20, 40, 0.14)' },
    dialog: { boxShadow: '0 16px 48px rgba(0, 0, 0, 0.28)' },
  },
};

// The outline is a second shadow, so that both themes have the same layout.
const DARK_SHADOW = `rgba(0, 0, 0, 0.45), 0 0 0 1px ${darkColors.border}`;

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  mapColors: darkMapColors,
  shadows: {
    marker: { boxShadow: `0 2px 6px ${DARK_SHADOW}` },
    floating: { boxShadow: `0 3px 12px ${DARK_SHADOW}` },
    sheet: { boxShadow: `0 -4px 20px ${DARK_SHADOW}` },
    dialog: { boxShadow: `0 16px 48px ${DARK_SHADOW}` },
  },
};
