import { useTranslation } from 'react-i18next';

import { formatServiceDuration, SERVICE_ICONS } from '../../utils/appointments';
import { formatDayAndTimeParts } from '../../utils/dates';
import ListRow from '../ListRow';

/** A service with its next free slot. */
const ServiceRow = ({ service, onPress }) => {
  const { t } = useTranslation('appointments');
  const availability = service.nextFreeAt
    ? t('services.nextFree', formatDayAndTimeParts(service.nextFreeAt))
    : t('services.noFreeSlot');

  return (
    <ListRow
      icon={SERVICE_ICONS[service.category]}
      tone="info"
      title={service.name}
      subtitle={`${formatServiceDuration(service)} · ${availability}`}
      onPress={onPress}
    />
  );
};

export default ServiceRow;
