import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import FormDateField from '../../../components/form/FormDateField';
import FormTimeField from '../../../components/form/FormTimeField';
import { spacing } from '../../../styles/metrics';
import { getTodayDate } from '../../../utils/dates';
import useFontScale from '../../../hooks/useFontScale';

const PeriodFields = ({ form: { control, getValues, setValue } }) => {
  const { t } = useTranslation('agenda');

  const { fontScale } = useFontScale();
  const dateStyle = { flexGrow: 3, flexShrink: 1, flexBasis: 156 * fontScale };
  const timeStyle = { flexGrow: 2, flexBasis: 90 * fontScale };

  const advanceEndDate = () => {
    const { startDate, endDate } = getValues();
    if (endDate < startDate) {
      setValue('endDate', startDate);
    }
  };

  const validateEndTime = (endTime, { startDate, startTime, endDate }) =>
    `${endDate}T${endTime}` > `${startDate}T${startTime}` ||
    t('block.invalidEnd');

  return (
    <Card>
      <View style={styles.row}>
        <FormDateField
          control={control}
          name="startDate"
          label={t('startDate')}
          minimumDate={getTodayDate()}
          rules={{ onChange: advanceEndDate }}
          style={dateStyle}
        />
        <FormTimeField
          control={control}
          name="startTime"
          label={t('from')}
          style={timeStyle}
        />
      </View>
      <View style={styles.row}>
        <FormDateField
          control={control}
          name="endDate"
          label={t('endDate')}
          minimumDate={getTodayDate()}
          rules={{ deps: 'endTime' }}
          style={dateStyle}
        />
        <FormTimeField
          control={control}
          name="endTime"
          label={t('until')}
          allowsEndOfDay
          validate={validateEndTime}
          style={timeStyle}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
});

export default PeriodFields;
