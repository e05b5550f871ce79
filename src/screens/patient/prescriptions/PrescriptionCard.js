import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getPageSource } from '../../../api/prescriptions';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import PrescriptionRow from '../../../components/prescriptions/PrescriptionRow';
import StatusBadge from '../../../components/prescriptions/StatusBadge';
import StatusProgress from '../../../components/prescriptions/StatusProgress';
import Touchable from '../../../components/Touchable';
import { selectProfile } from '../../../redux/selectors/profiles';
import { spacing } from '../../../styles/metrics';
import { retryEntry } from '../../../sync/outbox/entries';
import { getErrorMessage } from '../../../utils/errors';
import { formatFullName } from '../../../utils/names';
import {
  formatLastChange,
  formatReadyBy,
  formatRenewalDue,
} from '../../../utils/prescriptionTexts';
import SendButton from './SendButton';
import ValidityBadge from './ValidityBadge';

const getThumbnail = ({ id, firstPageId, draft }) => {
  if (draft) {
    return { fileName: draft.pageFileNames[0] };
  }
  return (
    firstPageId &&
    getPageSource({
      prescriptionId: id,
      pageId: firstPageId,
      size: 'thumbnail',
    })
  );
};

const PrescriptionCard = ({ prescription }) => {
  const {
    id: prescriptionId,
    profileId,
    status,
    title,
    pharmacyName,
    pageCount,
    readyBy,
    validUntil,
    renewalDueAt,
    draft,
  } = prescription;
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const profile = useSelector(state => selectProfile(state, profileId));
  const description = [
    title,
    pharmacyName ?? t('pageCount', { count: pageCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('PrescriptionDetail', { prescriptionId })
        }
        style={styles.content}
      >
        <PrescriptionRow
          thumbnail={getThumbnail(prescription)}
          title={profile ? formatFullName(profile) : t('name.unknown')}
          lines={[
            description,
            draft?.error
              ? getErrorMessage(draft.error)
              : formatLastChange(prescription),
            readyBy && formatReadyBy(readyBy),
            renewalDueAt && formatRenewalDue(renewalDueAt),
          ]}
          badge={<StatusBadge status={status} />}
        />
        <StatusProgress status={status} />
        {validUntil && <ValidityBadge validUntil={validUntil} />}
      </Touchable>
      {status === 'stored' && pageCount > 0 && (
        <SendButton
          prescription={prescription}
          pageCount={pageCount}
          variant="tinted"
          size="compact"
        />
      )}
      {status === 'waiting' && (
        <Button
          variant="tinted"
          size="compact"
          icon="refresh"
          label={t('draft.retry')}
          onPress={() => dispatch(retryEntry(draft.entryId))}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

export default PrescriptionCard;
