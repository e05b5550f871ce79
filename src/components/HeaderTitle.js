import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

// A header does not scroll, so larger text would leave too little room for the content.
const MAX_HEADER_FONT_SCALE = 1.4;

const HeaderTitle = ({ title, subtitle, variant }) => (
  <View style={styles.titles}>
    {title ? (
      <AppText
        role="heading"
        variant={variant}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {title}
      </AppText>
    ) : null}
    {subtitle ? (
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {subtitle}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  titles: { flex: 1 },
});

export default HeaderTitle;
