import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import FieldMessage from '../../../components/form/FieldMessage';
import { spacing } from '../../../styles/metrics';
import { formatShortWeekday } from '../../../utils/dates';
import { WEEKDAYS } from '../../../utils/openingHours';

const WeekdaysField = ({ control }) => {
  const { t } = useTranslation('agenda');
  const { field, fieldState } = useController({
    control,
    name: 'weekdays',
    rules: { required: t('template.daysRequired') },
  });

  const toggleWeekday = weekday =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(other => other !== weekday)
        : [...field.value, weekday],
    );

  return (
    <View role="group" aria-label={t('template.days')}>
      <AppText variant="secondaryStrong" color="textMuted">
        {t('template.days')}
      </AppText>
      <View style={styles.chips}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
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
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default WeekdaysField;
