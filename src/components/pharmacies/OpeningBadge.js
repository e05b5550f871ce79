import { StyleSheet, View } from 'react-native';

import useOpeningStatus from '../../hooks/useOpeningStatus';
import { spacing } from '../../styles/metrics';
import { describeOpeningStatus } from '../../utils/openingStatus';
import AppText from '../AppText';
import Badge from '../Badge';

const OpeningBadge = ({ pharmacy, style }) => {
  const status = useOpeningStatus(pharmacy);
  if (!status) {
    return null;
  }

  const { badge, detail } = describeOpeningStatus(status);
  return (
    <View style={[styles.row, style]}>
      {badge && <Badge {...badge} />}
      <AppText variant="secondary" color="textMuted" style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  detail: { flexShrink: 1 },
});

export default OpeningBadge;
