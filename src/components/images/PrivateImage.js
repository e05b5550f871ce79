import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useLoadImageQuery } from '../../api/images';
import createThemedStyles from '../../styles/createThemedStyles';
import { radii } from '../../styles/metrics';
import Icon from '../Icon';
import { isConnectionError } from '../../utils/errors';

/** Shows an `ImageSource` (see `api/images.js`) without writing it to a disk cache. */
const PrivateImage = ({ source, style }) => {
  const styles = useStyles();
  const query = useLoadImageQuery(source, {
    skip: !source || Boolean(source.uri),
  });
  const uri = source?.uri ?? query.currentData;
  const isBroken = query.isError && !isConnectionError(query.error);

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
          name={isBroken ? 'image-off-outline' : 'file-document-outline'}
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
