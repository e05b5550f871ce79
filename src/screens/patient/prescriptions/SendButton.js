import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';

const SendButton = ({ prescription, pageCount, ...buttonProps }) => {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const submission = {
    origin: 'stored',
    prescriptionId: prescription.id,
    profileId: prescription.profileId,
    pageCount,
  };

  return (
    <Button
      icon="send-outline"
      label={t('sendToPharmacy')}
      onPress={() => navigation.navigate('PharmacyPicker', { submission })}
      {...buttonProps}
    />
  );
};

export default SendButton;
