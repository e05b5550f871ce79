import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/metrics';
import { validateAmount } from '../../utils/money';
import AppText from '../AppText';
import FormTextField from './FormTextField';

/** An amount in euros. The form holds its text, which `parseAmount` converts to cents. */
const FormAmountField = fieldProps => (
  <FormTextField
    keyboardType="decimal-pad"
    rules={{ validate: validateAmount }}
    trailing={
      <AppText variant="heading" color="textMuted" style={styles.currency}>
        €
      </AppText>
    }
    {...fieldProps}
  />
);

const styles = StyleSheet.create({
  currency: { paddingHorizontal: spacing.md },
});

export default FormAmountField;
