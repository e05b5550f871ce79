export const capitalizeText = text => text[0].toUpperCase() + text.slice(1);

/** The server counts code points, whereas `text.length` counts an emoji twice. */
export const countCharacters = text => Array.from(text).length;
