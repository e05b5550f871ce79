import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import HeaderButton from '../HeaderButton';

const ScanCodeButton = () => {
  const { t } = useTranslation('codes');
  const navigation = useNavigation();
  return (
    <HeaderButton
      isPaired
      icon="qrcode-scan"
      label={t('action')}
      onPress={() => navigation.navigate('ScanCode')}
    />
  );
};

export default ScanCodeButton;
