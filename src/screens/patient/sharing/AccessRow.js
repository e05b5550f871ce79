import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import { selectSelfProfile } from '../../../redux/selectors/profiles';
import { formatDayAndTime } from '../../../utils/dates';

const AccessRow = ({ entry }) => {
  const { t } = useTranslation('sharing');
  const isSelf = useSelector(selectSelfProfile)?.id === entry.profileId;
  const nameParts = entry.pharmacistName.split(' ');

  return (
    <ListRow
      accessible
      leading={
        <Avatar
          tone="neutral"
          firstName={nameParts[0]}
          lastName={nameParts.at(-1)}
        />
      }
      title={t(`accessLog.${isSelf ? 'self' : 'dependant'}.${entry.subject}`, {
        pharmacist: entry.pharmacistName,
        name: entry.profileFirstName,
      })}
      subtitle={`${entry.pharmacyName} · ${formatDayAndTime(entry.accessedAt)}`}
    />
  );
};

export default AccessRow;
