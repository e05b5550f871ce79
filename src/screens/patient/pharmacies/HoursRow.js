import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { spacing } from '../../../styles/metrics';

const HoursRow = ({ days, note, hours, isHighlighted }) => {
  const textProps = isHighlighted
    ? { variant: 'secondaryStrong' }
    : { variant: 'secondary', color: 'textMuted' };

  return (
    <View accessible>
      <View style={styles.row}>
        <AppText {...textProps}>{days}</AppText>
        <AppText {...textProps} align="right" style={styles.hours}>
          {hours}
        </AppText>
      </View>
      {note ? (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  hours: { flexGrow: 1, flexShrink: 1 },
});

export default HoursRow;
