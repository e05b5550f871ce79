import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import TextLink from './TextLink';

const SectionHeader = ({ title, action, detail, style }) => (
  <View style={[styles.header, style]}>
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
    {detail ? (
      <AppText variant="secondary" color="textMuted">
        {detail}
      </AppText>
    ) : null}
    {action && <TextLink {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  // The touch target of `action` extends into the gaps above and below.
  header: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: { alignItems: 'flex-end' },
});

export default SectionHeader;
