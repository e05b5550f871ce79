import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import { describeRecord } from '../../../utils/healthRecords';
import GroupedRow from '../../../components/GroupedRow';

const SYNC_APPEARANCE = {
  waiting: { tone: 'warning', icon: 'cloud-upload-outline' },
  rejected: { tone: 'danger', icon: 'cloud-alert-outline' },
};

const RecordRow = ({ record, isFirst, isLast, onPress }) => {
  const { t } = useTranslation('health');
  const { syncStatus } = record;

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        {...describeRecord(record)}
        trailing={
          syncStatus && (
            <Badge
              {...SYNC_APPEARANCE[syncStatus]}
              label={t(`syncStatuses.${syncStatus}`)}
            />
          )
        }
        onPress={onPress}
      />
    </GroupedRow>
  );
};

export default RecordRow;
