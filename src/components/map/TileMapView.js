import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import createThemedStyles from '../../styles/createThemedStyles';
import { listVisibleTiles } from '../../utils/mapCamera';
import { getTilePath } from '../../utils/mercator';
import MapMarker from './MapMarker';
import MapTile from './MapTile';
import useMapGesture from './useMapGesture';

/** Pans and zooms the bundled tiles without a map SDK. It takes the adapters' `MapViewProps`. */
const TileMapView = ({ camera, size, markers, onCameraChange }) => {
  const styles = useStyles();
  const { gesture, viewport } = useMapGesture({ camera, size, onCameraChange });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.map}>
        <View aria-hidden style={[styles.layer, styles.tiles]}>
          {listVisibleTiles(camera, size).map(tile => (
            <MapTile key={getTilePath(tile)} {...tile} viewport={viewport} />
          ))}
        </View>
        <View style={[styles.layer, styles.dimmer]} />
        {markers.map(marker => (
          <MapMarker key={marker.id} marker={marker} viewport={viewport} />
        ))}
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tiles: { overflow: 'hidden' },
  // The tiles have one light palette.
  dimmer: { backgroundColor: colors.black, opacity: isDark ? 0.25 : 0 },
}));

export default TileMapView;
