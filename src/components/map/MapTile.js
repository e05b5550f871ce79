import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import useAdapters from '../../hooks/useAdapters';
import { getTilePath, TILE_SIZE } from '../../utils/mercator';
import { getTranslation } from './getTranslation';

// Neighbours overlap slightly, which hides the seams that rounding leaves between them.
const DRAWN_SIZE = TILE_SIZE + 1;

const MapTile = ({ zoom, x, y, viewport }) => {
  const { tileDirectoryUri } = useAdapters().map;
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      ...getTranslation(viewport, (x + 0.5) / 2 ** zoom, (y + 0.5) / 2 ** zoom),
      { scale: 2 ** (viewport.zoom.get() - zoom) },
    ],
  }));

  return (
    <Animated.View style={[styles.tile, transformStyle]}>
      <Image
        source={{ uri: `${tileDirectoryUri}/${getTilePath({ zoom, x, y })}` }}
        fadeDuration={0}
        style={styles.image}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    margin: -DRAWN_SIZE / 2,
  },
  image: { width: DRAWN_SIZE, height: DRAWN_SIZE },
});

export default memo(MapTile);
