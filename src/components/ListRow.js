import { StyleSheet, View } from 'react-native';
import useFontScale from '../hooks/useFontScale';
import { sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import ClampedText from './ClampedText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

// `trailing` moves under the texts when it would leave them less than this.
const MIN_TEXT_WIDTH = 136;

/**
 * A row of a card or a sheet. `accessory` stays at its end, and is a chevron by default with
 * `onPress` and no `trailing`. `isClamped` shortens texts that another screen shows whole.
 */
const ListRow = ({
  leading,
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  trailing,
  accessory,
  isClamped = false,
  style,
  ...containerProps
}) => {
  const { fontScale, isLargeText } = useFontScale();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  const RowText = isClamped ? ClampedText : AppText;
  const hasChevron = isPressable && trailing === undefined && !accessory;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? !isLargeText && <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <RowText variant="bodyStrong" color={titleColor}>
            {title}
          </RowText>
          {subtitle ? (
            <RowText variant="secondary" color="textMuted">
              {subtitle}
            </RowText>
          ) : null}
        </View>
        {trailing}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" size={22} color="textMuted" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});

export default ListRow;
