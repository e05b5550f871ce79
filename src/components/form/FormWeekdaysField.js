import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Chip from '../Chip';
import FieldMessage from './FieldMessage';
import { spacing } from '../../styles/metrics';
import { formatShortWeekday } from '../../utils/dates';
import { WEEKDAYS } from '../../utils/openingHours';

const FormWeekdaysField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'weekdays',
    rules: { required: t('validation.weekdayRequired') },
  });

  const toggleWeekday = weekday =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(other => other !== weekday)
        : [...field.value, weekday],
    );

  return (
    <View role="group" aria-label={t('fields.weekdays')}>
      <AppText variant="secondaryStrong" color="textMuted">
        {t('fields.weekdays')}
      </AppText>
      <View style={styles.chips}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            isCompact
            label={formatShortWeekday(weekday)}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
});

export default FormWeekdaysField;
