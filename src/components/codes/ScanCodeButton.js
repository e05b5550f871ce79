import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Button from '../Button';
import IconButton from '../IconButton';

// Below this width, the label would leave the header's title too little room.
const MIN_LABELLED_WINDOW_WIDTH = 360;

const ScanCodeButton = () => {
  const { t } = useTranslation('codes');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = {
    icon: 'qrcode-scan',
    label: t('action'),
    onPress: () => navigation.navigate('ScanCode'),
  };

  return width / fontScale >= MIN_LABELLED_WINDOW_WIDTH ? (
    <Button size="compact" {...buttonProps} />
  ) : (
    <IconButton color="primaryText" {...buttonProps} />
  );
};

export default ScanCodeButton;
