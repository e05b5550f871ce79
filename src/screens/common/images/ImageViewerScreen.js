import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLoadImageQuery } from '../../../api/images';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import QueryBoundary from '../../../components/QueryBoundary';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Skeleton from '../../../components/Skeleton';
import ZoomableImage from './ZoomableImage';

/** Route parameters: `sources` (image sources), `initialIndex`, and an optional `title`. */
const ImageViewerScreen = ({ route }) => {
  const { sources, initialIndex = 0, title } = route.params;
  const { t } = useTranslation('prescriptions');
  const [index, setIndex] = useState(initialIndex);
  const query = useLoadImageQuery(sources[index]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            title ??
            t('viewer.title', { number: index + 1, total: sources.length })
          }
        />
      }
      footer={
        <View style={styles.controls}>
          {sources.length > 1 && (
            <IconButton
              icon="chevron-left"
              label={t('viewer.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <AppText
            variant="secondary"
            color="textMuted"
            align="center"
            style={styles.hint}
          >
            {t('viewer.hint')}
          </AppText>
          {sources.length > 1 && (
            <IconButton
              icon="chevron-right"
              label={t('viewer.next')}
              disabled={index === sources.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          )}
        </View>
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton height="100%" radius={0} />}
      >
        {uri => (
          <ZoomableImage
            key={index}
            uri={uri}
            label={title ?? t('viewer.image', { number: index + 1 })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
});

export default ImageViewerScreen;
