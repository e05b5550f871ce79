import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import FormDateField from '../../../components/form/FormDateField';
import FormTimeField from '../../../components/form/FormTimeField';
import { spacing } from '../../../styles/metrics';
import { getTodayDate } from '../../../utils/dates';

const PeriodFields = ({ form: { control, getValues, setValue } }) => {
  const { t } = useTranslation('agenda');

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
          style={styles.date}
        />
        <FormTimeField
          control={control}
          name="startTime"
          label={t('from')}
          style={styles.time}
        />
      </View>
      <View style={styles.row}>
        <FormDateField
          control={control}
          name="endDate"
          label={t('endDate')}
          minimumDate={getTodayDate()}
          rules={{ deps: 'endTime' }}
          style={styles.date}
        />
        <FormTimeField
          control={control}
          name="endTime"
          label={t('until')}
          allowsEndOfDay
          validate={validateEndTime}
          style={styles.time}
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
  date: { flexGrow: 3, flexBasis: 170 },
  time: { flexGrow: 2, flexBasis: 100 },
});

export default PeriodFields;
