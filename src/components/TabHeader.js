import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/metrics';
import HeaderTitle from './HeaderTitle';

/** The header of a bottom tab. `children` span the full width under the title. */
const TabHeader = ({ title, subtitle, leading, actions, children }) => (
  <View>
    <View style={styles.row}>
      {leading}
      <HeaderTitle variant="title" title={title} subtitle={subtitle} />
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default TabHeader;
