import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import { selectProfile } from '../../../redux/selectors/profiles';

const MessageButton = ({
  prescription: { id: prescriptionId, pharmacyId, profileId, sentAt },
}) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const profile = useSelector(state => selectProfile(state, profileId));
  const reference = {
    prescriptionId,
    sentAt,
    person: { firstName: profile?.firstName, lastName: profile?.lastName },
  };

  return (
    <Button
      variant="secondary"
      icon="message-text-outline"
      label={t('messagePharmacy')}
      onPress={() => navigation.navigate('Thread', { pharmacyId, reference })}
    />
  );
};

export default MessageButton;
