import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/form/FormTextField';
import {
  formatDecimal,
  isPlausibleNumber,
  parseDecimal,
} from '../../../utils/measurements';

/** One number of a measurement. `component` comes from `ENTRY_KINDS`. */
const MeasurementField = ({ control, component, unit }) => {
  const { t } = useTranslation('health');
  const { name, min, max, decimalCount } = component;

  const validateNumber = (text, { numbers }) => {
    const number = parseDecimal(text);
    if (!isPlausibleNumber(number, component)) {
      const range = { min: formatDecimal(min), max: formatDecimal(max), unit };
      return decimalCount > 0
        ? t('healthEntry.invalidDecimal', { ...range, count: decimalCount })
        : t('healthEntry.invalidInteger', range);
    }
    const isInverted =
      name === 'diastolic' && number >= parseDecimal(numbers.systolic);
    return !isInverted || t('healthEntry.invertedPressure');
  };

  return (
    <FormTextField
      control={control}
      name={`numbers.${name}`}
      label={`${t(`kinds.${name}`)} (${unit})`}
      inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      returnKeyType="done"
      rules={{ validate: validateNumber }}
    />
  );
};

export default MeasurementField;
