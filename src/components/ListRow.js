import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

// `trailing` moves under the texts when it would leave them less than this.
const MIN_TEXT_WIDTH = 136;

/** A row of a card or a sheet. With `onPress` and no `trailing`, it ends in a chevron. */
const ListRow = ({
  leading,
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  trailing,
  style,
  ...containerProps
}) => {
  const { fontScale } = useWindowDimensions();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {isPressable && trailing === undefined && (
        <Icon name="chevron-right" size={22} color="textMuted" />
      )}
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
