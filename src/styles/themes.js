import { darkColors, lightColors } from './colors';

/** The names of the colour tokens that make up each tone. */
export const toneTokens = {
  neutral: { foreground: 'textMuted', background: 'neutralTint' },
  info: { foreground: 'info', background: 'infoTint' },
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

const createTheme = ({ colors, isDark }) => ({
  colors,
  isDark,
  tones: Object.fromEntries(
    Object.entries(toneTokens).map(([tone, { foreground, background }]) => [
      tone,
      { foreground: colors[foreground], background: colors[background] },
    ]),
  ),
});

export const lightTheme = createTheme({ colors: lightColors, isDark: false });
export const darkTheme = createTheme({ colors: darkColors, isDark: true });
