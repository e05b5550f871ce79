import { useTranslation } from 'react-i18next';

import { STATUS_APPEARANCE } from '../../utils/reservations';
import Badge from '../Badge';

const ReservationStatusBadge = ({ status }) => {
  const { t } = useTranslation('reservations');

  return (
    <Badge
      {...STATUS_APPEARANCE[status]}
      label={t(`statuses.${status}.label`)}
    />
  );
};

export default ReservationStatusBadge;
