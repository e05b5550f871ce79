import { useTranslation } from 'react-i18next';

import Badge from '../Badge';

const APPEARANCE = {
  booked: { tone: 'info', icon: 'calendar-check-outline' },
  attended: { tone: 'success', icon: 'check' },
  no_show: { tone: 'warning', icon: 'account-off-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

const AppointmentBadge = ({ status }) => {
  const { t } = useTranslation('appointments');

  return <Badge label={t(`status.${status}`)} {...APPEARANCE[status]} />;
};

export default AppointmentBadge;
