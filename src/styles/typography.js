// Each name is both the PostScript name (iOS) and the file name (Android).
const fonts = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  black: 'Lato-Black',
};

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.black, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;

// Both platforms enlarge their biggest text styles less than body text.
export const MAX_DISPLAY_FONT_SCALE = 1.5;

// For text in a bar or a tile, which cannot grow without crowding out the content.
export const MAX_COMPACT_FONT_SCALE = 1.4;
