import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import SendAgainButton from '../../../components/prescriptions/SendAgainButton';
import ProfileAvatar from '../../../components/profiles/ProfileAvatar';
import { selectProfile } from '../../../redux/selectors/profiles';
import {
  formatPrescriptionName,
  formatRenewalDue,
} from '../../../utils/prescriptionTexts';

const DueRenewalCard = ({ prescription }) => {
  const { id: prescriptionId, profileId, title, renewalDueAt } = prescription;
  const navigation = useNavigation();
  const profile = useSelector(state => selectProfile(state, profileId));

  return (
    <Card>
      <ListRow
        leading={profile && <ProfileAvatar profile={profile} />}
        title={formatPrescriptionName(profile)}
        subtitle={[title, formatRenewalDue(renewalDueAt)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() =>
          navigation.navigate('PrescriptionDetail', { prescriptionId })
        }
      />
      <SendAgainButton
        prescription={prescription}
        pharmacyName={prescription.pharmacyName}
        variant="tinted"
        size="compact"
      />
    </Card>
  );
};

export default DueRenewalCard;
