import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import PrivateImage from '../images/PrivateImage';
import Touchable from '../Touchable';

/** Each of `pages` is `{ thumbnail, full }`, two image sources. A press opens the viewer. */
const PageThumbnails = ({ pages, isLarge = false }) => {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const openViewer = initialIndex =>
    navigation.navigate('ImageViewer', {
      sources: pages.map(page => page.full),
      initialIndex,
    });

  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <Touchable
          key={index}

          aria-label={t('viewPage', { number: index + 1 })}
          onPress={() => openViewer(index)}
          style={isLarge ? styles.largePage : styles.smallPage}
        >
          <PrivateImage source={page.thumbnail} style={styles.image} />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  smallPage: { width: 72 },
  largePage: { flexBasis: '40%', flexGrow: 1, maxWidth: '48.5%' },
  image: { aspectRatio: 0.73 },
});

export default PageThumbnails;
