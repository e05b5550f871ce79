/**
 * Applies the system's text size, which react-native-web ignores, as React Native does on a phone:
 * `fontSize` and `lineHeight` grow within `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export const emulateFontScale = (page, systemFontScale) =>
  page.addInitScript(fontScale => {
    const patchModules = ({ Dimensions, StyleSheet, Text, TextInput }) => {
      const getDimensions = Dimensions.get;
      Dimensions.get = name =>
        Object.assign(getDimensions(name), { fontScale });

      const scaleStyle = ({
        allowFontScaling = true,
        maxFontSizeMultiplier = Infinity,
        style,
      }) => {
        const scale = allowFontScaling
          ? Math.min(fontScale, maxFontSizeMultiplier)
          : 1;
        const { fontSize, lineHeight } = StyleSheet.flatten(style);
        return [
          style,
          fontSize && { fontSize: fontSize * scale },
          lineHeight && { lineHeight: lineHeight * scale },
        ];
      };

      for (const component of [Text, TextInput]) {
        const { render } = component;
        component.render = (props, ref) =>
          render({ ...props, style: scaleStyle(props) }, ref);
      }
    };

    // dev/browser.js assigns this property before the first render.
    Object.defineProperty(window, 'reactNative', { set: patchModules });
  }, systemFontScale);
