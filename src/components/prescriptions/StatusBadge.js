import { useTranslation } from 'react-i18next';

import { STATUS_APPEARANCE } from '../../utils/prescriptions';
import Badge from '../Badge';

const StatusBadge = ({ status }) => {
  const { t } = useTranslation('prescriptions');

  return <Badge {...STATUS_APPEARANCE[status]} label={t(`status.${status}`)} />;
};

export default StatusBadge;
