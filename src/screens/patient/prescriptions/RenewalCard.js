import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { formatCalendarDate } from '../../../utils/dates';
import { formatRenewalDue } from '../../../utils/prescriptionTexts';
import ValidityBadge from './ValidityBadge';

const RenewalCard = ({ prescription }) => {
  const { id, status, validUntil, renewalWeeks, renewalDueAt } = prescription;
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const isSent = status !== 'stored';
  const lines = [
    validUntil &&
      t('renewal.validUntilDate', { date: formatCalendarDate(validUntil) }),
    renewalWeeks &&
      `${t('renewal.interval', { count: renewalWeeks })} · ${formatRenewalDue(renewalDueAt)}`,
  ].filter(Boolean);

  return (
    <Card>
      <ListRow
        icon="calendar-refresh-outline"
        tone="info"
        title={t('renewal.title')}
        subtitle={
          lines.join('\n') ||
          t(isSent ? 'renewal.invitation' : 'renewal.storedInvitation')
        }
        onPress={() =>
          navigation.navigate('Renewal', {
            prescriptionId: id,
            isSent,
            validUntil,
            renewalWeeks,
          })
        }
      />
      {validUntil && <ValidityBadge validUntil={validUntil} />}
    </Card>
  );
};

export default RenewalCard;
