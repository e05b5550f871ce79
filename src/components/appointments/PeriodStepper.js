import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** The title of a week or month, with arrows that call `onStep` with -1 or 1. */
const PeriodStepper = ({
  title,
  previousLabel,
  nextLabel,
  onStep,
  children,
}) => (
  <View style={styles.row}>
    <AppText variant="bodyStrong" style={styles.title}>
      {title}
    </AppText>
    {children}
    <IconButton
      icon="chevron-left"
      label={previousLabel}
      onPress={() => onStep(-1)}
    />
    <IconButton
      icon="chevron-right"
      label={nextLabel}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: spacing.sm },
});

export default PeriodStepper;
