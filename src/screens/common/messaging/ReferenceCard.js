import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../../components/ListRow';
import { selectUser } from '../../../redux/slices/sessionSlice';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';
import { formatDay } from '../../../utils/dates';
import { formatFullName } from '../../../utils/names';

const ReferenceCard = ({
  reference: { prescriptionId, person, sentAt },
  style,
}) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const styles = useStyles();
  const routeName =
    useSelector(selectUser).role === 'patient'
      ? 'PrescriptionDetail'
      : 'StaffPrescription';

  return (
    <ListRow
      icon="file-document-outline"
      tone="info"
      title={formatFullName(person)}
      subtitle={t('thread.reference', { day: formatDay(sentAt) })}
      trailing={null}
      onPress={() => navigation.navigate(routeName, { prescriptionId })}
      style={[styles.card, style]}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minWidth: 208,
    padding: spacing.sm,
    borderRadius: radii.compact,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default ReferenceCard;
