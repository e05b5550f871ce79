import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useLoadImageQuery } from '../../api/images';
import createThemedStyles from '../../styles/createThemedStyles';
import { radii } from '../../styles/metrics';
import Icon from '../Icon';

/** Shows an `ImageSource` (see `api/images.js`) without writing it to a disk cache. */
const PrivateImage = ({ source, style }) => {
  const styles = useStyles();
  const query = useLoadImageQuery(source, {
    skip: !source || Boolean(source.uri),
  });
  const uri = source?.uri ?? query.currentData;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={query.isError ? 'image-off-outline' : 'file-document-outline'}
          color="textMuted"
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
}));

export default PrivateImage;
