import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCountClosedDayAppointmentsQuery } from '../../../api/appointments';
import Banner from '../../../components/Banner';
import { formatWeekdayAndDate } from '../../../utils/dates';

/** Closing a day cancels nothing, so this stays until its appointments are cancelled or past. */
const ClosedDayBanner = () => {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const { data } = useCountClosedDayAppointmentsQuery();
  if (!data?.firstDate) {
    return null;
  }
  const { count, firstDate } = data;

  return (
    <Banner
      role="alert"
      tone="warning"
      title={t('closure.title', { count })}
      message={t('closure.message', {
        count,
        day: formatWeekdayAndDate(firstDate),
      })}
      action={{
        label: t('block.action'),
        onPress: () => navigation.navigate('BlockPeriod', { date: firstDate }),
      }}
    />
  );
};

export default ClosedDayBanner;
