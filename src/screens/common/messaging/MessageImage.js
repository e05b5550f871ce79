import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMessageImageSource } from '../../../api/messaging';
import PrivateImage from '../../../components/images/PrivateImage';
import Touchable from '../../../components/Touchable';
import { radii } from '../../../styles/metrics';

const MessageImage = ({ message: { id: messageId, fileName }, threadId }) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const getSource = size =>
    fileName
      ? { fileName }
      : getMessageImageSource({ threadId, messageId, size });

  return (
    <Touchable
      aria-label={t('thread.viewPhoto')}
      onPress={() =>
        navigation.navigate('ImageViewer', {
          sources: [getSource('full')],
          title: t('photo'),
        })
      }
    >
      <PrivateImage source={getSource('thumbnail')} style={styles.image} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // A fixed height keeps the list still while the image loads.
  image: { minWidth: 200, height: 200, borderRadius: radii.compact },
});

export default MessageImage;
