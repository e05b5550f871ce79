import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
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
      <View style={styles.row}>
        {profile && <ProfileAvatar profile={profile} />}
        <View style={styles.content}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">
              {formatPrescriptionName(profile)}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {renderHint(prescription)}
            </AppText>
          </View>
          <StatusBadge status={prescription.status} />
        </View>
      </View>
      <StatusProgress status={prescription.status} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: 140 },
});

export default ActivePrescriptionRow;
