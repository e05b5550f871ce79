import { screen } from '@testing-library/react-native';
import AppText from '../../src/components/AppText';
import { darkTheme, lightTheme, toneTokens } from '../../src/styles/themes';
import { renderComponent } from '../components/renderComponent';

// The formulas and minimum ratios are those of WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const textPairs = [
  ['text', 'surface'],
  ['text', 'background'],
  ['textMuted', 'border'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryLight'],
  ['white', 'counter'],
  ...Object.values(toneTokens).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
    ['text', background],
  ]),
];

it('defines the same tokens in both themes', () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (colorScheme, { colors }) => {
  it('has enough contrast for every pair of text and background', () => {
    const failingPairs = textPairs.filter(
      ([foreground, background]) =>
        getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it('has enough contrast for field outlines', () => {
    expect(
      getContrast(colors.inputBorder, colors.surface),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  it('reaches components through ThemeProvider', () => {
    renderComponent(<AppText>Ready</AppText>, { colorScheme });

    expect(screen.getByText('Ready')).toHaveStyle({ color: colors.text });
  });
});
