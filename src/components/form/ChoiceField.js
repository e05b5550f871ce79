import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import Chip from '../Chip';
import FieldMessage from './FieldMessage';

const ChoiceField = ({ label, options, value, onChange, error, hint }) => (
  <View>
    <AppText variant="secondaryStrong" color="textMuted">
      {label}
    </AppText>
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
    <FieldMessage error={error} hint={hint} />
  </View>
);

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});

export default ChoiceField;
