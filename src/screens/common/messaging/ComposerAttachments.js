import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import PrivateImage from '../../../components/images/PrivateImage';
import useAdapters from '../../../hooks/useAdapters';
import ReferenceCard from './ReferenceCard';
import ListRow from '../../../components/ListRow';

/** Deletes the temporary file of `image` once it is sent, removed, replaced or left behind. */
const ComposerAttachments = ({ image, reference, onRemove }) => {
  const { t } = useTranslation('messaging');
  const { temporaryFiles } = useAdapters();
  const imageUri = image?.uri;

  useEffect(() => {
    if (imageUri) {
      return () => {
        temporaryFiles.remove(imageUri);
      };
    }
  }, [imageUri, temporaryFiles]);

  return (
    <>
      {reference && (
        <View style={styles.row}>
          <ReferenceCard reference={reference} style={styles.reference} />
          <IconButton
            icon="close"
            label={t('composer.removeReference')}
            onPress={() => onRemove('reference')}
          />
        </View>
      )}
      {image && (
        <ListRow
          leading={<PrivateImage source={image} style={styles.image} />}
          title={t('composer.photoAttached')}
          accessory={
            <IconButton
              icon="close"
              label={t('composer.removePhoto')}
              onPress={() => onRemove('image')}
            />
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  reference: { flex: 1 },
  image: { width: 56, height: 56 },
});

export default ComposerAttachments;
