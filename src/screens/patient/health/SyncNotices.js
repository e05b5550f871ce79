import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import {
  selectHealthOutboxEntries,
  selectSupersededEdits,
} from '../../../redux/selectors/healthRecords';
import { selectProfiles } from '../../../redux/selectors/profiles';
import { selectActiveEntryId } from '../../../redux/slices/outboxSlice';
import {
  discardRejectedHealthEdits,
  setSupersededEdit,
} from '../../../sync/outbox/healthRecordHandler';
import { getErrorMessage } from '../../../utils/errors';
import { describeRecord } from '../../../utils/healthRecords';

/** Reports, for every profile, what no row can: unsent deletions, and superseded or refused edits. */
const SyncNotices = () => {
  const { t } = useTranslation('health');
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const supersededEdits = useSelector(selectSupersededEdits);
  const entries = useSelector(selectHealthOutboxEntries);
  const activeEntryId = useSelector(selectActiveEntryId);
  const rejectedEntries = entries.filter(entry => entry.error);
  const waitingDeletionCount = entries.filter(
    ({ id, payload, error }) =>
      payload.isDeletion && !error && id !== activeEntryId,
  ).length;

  const formatSubject = ({ profileId, record }) => {
    const profile = profiles?.find(({ id }) => id === profileId);
    const { title, subtitle } = describeRecord(record);
    return [profile?.firstName, title, subtitle].filter(Boolean).join(' · ');
  };

  return (
    <>
      {waitingDeletionCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('syncStatuses.deletions', { count: waitingDeletionCount })}
        />
      )}
      {supersededEdits.map(edit => (
        <Banner
          key={edit.record.id}
          tone="warning"
          title={t(
            edit.isDeletion
              ? 'superseded.deletionTitle'
              : 'superseded.editTitle',
          )}
          message={`${formatSubject(edit)}\n${t('superseded.message')}`}
          action={{
            label: t('superseded.dismiss'),
            onPress: () => dispatch(setSupersededEdit(edit.record.id, null)),
          }}
        />
      ))}
      {rejectedEntries.map(({ id, payload, error }) => (
        <Banner
          key={id}
          tone="danger"
          title={t('rejected.title')}
          message={`${formatSubject(payload)}\n${getErrorMessage(error)}`}
          action={{
            label: t('rejected.discard'),
            onPress: () =>
              dispatch(discardRejectedHealthEdits(payload.record.id)),
          }}
        />
      ))}
    </>
  );
};

export default SyncNotices;
