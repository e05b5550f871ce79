import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import AppText from './AppText';
import ClampedText from './ClampedText';

/** Its text grows less than the content's, so iOS enlarges the title on a long press. */
const HeaderTitle = ({ title, subtitle, variant, style }) => (
  <View
    accessibilityShowsLargeContentViewer={Boolean(title)}
    accessibilityLargeContentTitle={title}
    style={[styles.titles, style]}
  >
    {title ? (
      <AppText
        role="heading"
        variant={variant}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
    ) : null}
    {subtitle ? (
      <ClampedText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        lineCount={1}
      >
        {subtitle}
      </ClampedText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  titles: { flex: 1 },
});

export default HeaderTitle;
