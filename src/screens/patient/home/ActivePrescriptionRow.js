import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import StatusBadge from '../../../components/prescriptions/StatusBadge';
import StatusProgress from '../../../components/prescriptions/StatusProgress';
import ProfileAvatar from '../../../components/profiles/ProfileAvatar';
import Touchable from '../../../components/Touchable';
import { selectProfile } from '../../../redux/selectors/profiles';
import { spacing } from '../../../styles/metrics';
import {
  formatLastChange,
  formatPrescriptionName,
  formatReadyBy,
} from '../../../utils/prescriptionTexts';
import CollectionHint from './CollectionHint';
import ListRow from '../../../components/ListRow';

const renderHint = prescription => {
  if (prescription.status === 'ready') {
    return <CollectionHint prescription={prescription} />;
  }
  return prescription.readyBy
    ? formatReadyBy(prescription.readyBy)
    : formatLastChange(prescription);
};

const ActivePrescriptionRow = ({ prescription }) => {
  const navigation = useNavigation();
  const profile = useSelector(state =>
    selectProfile(state, prescription.profileId),
  );

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('PrescriptionDetail', {
          prescriptionId: prescription.id,
        })
      }
      style={styles.container}
    >
      <ListRow
        leading={profile && <ProfileAvatar profile={profile} />}
        title={formatPrescriptionName(profile)}
        subtitle={renderHint(prescription)}
        trailing={<StatusBadge status={prescription.status} />}
        isClamped
      />
      <StatusProgress status={prescription.status} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});

export default ActivePrescriptionRow;
