import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { LocalTile, Marker } from 'react-native-maps';
import { durations } from '../styles/metrics';
import { getVisibleBounds } from '../utils/mapCamera';
import {
  getWorldSize,
  projectPosition,
  TILE_IMAGE_SIZE,
  TILE_SIZE,
} from '../utils/mercator';
import { getTileDirectoryPath } from './tileDirectory';

const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const POSITION_TOLERANCE_POINTS = 4;
const ZOOM_TOLERANCE = 0.1;

const convertToRegion = (camera, size) => {
  const [west, south, east, north] = getVisibleBounds(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    // The map fits both spans. With half the height, the width alone sets the zoom.
    latitudeDelta: (north - south) / 2,
    longitudeDelta: east - west,
  };
};

const convertToCamera = (region, size) => ({
  lat: region.latitude,
  lng: region.longitude,
  zoom: Math.log2((360 * size.width) / (region.longitudeDelta * TILE_SIZE)),
});

const isSameCamera = (first, second) => {
  const [start, end] = [first, second].map(projectPosition);
  const distance =
    Math.hypot(end.x - start.x, end.y - start.y) * getWorldSize(first.zoom);
  return (
    distance < POSITION_TOLERANCE_POINTS &&
    Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE
  );
};

const NativeMapView = ({ camera, size, markers, onCameraChange }) => {
  const mapRef = useRef(null);
  const isAndroid = Platform.OS === 'android';

  useEffect(() => {
    mapRef.current.animateToRegion(
      convertToRegion(camera, size),
      durations.medium,
    );
  }, [camera, size]);

  // The map also reports the end of `animateToRegion`, which must not start another one.
  const handleRegionChange = region => {
    const nextCamera = convertToCamera(region, size);
    if (!isSameCamera(camera, nextCamera)) {
      onCameraChange(nextCamera);
    }
  };

  return (
    <MapView
      ref={mapRef}
      initialRegion={convertToRegion(camera, size)}
      mapType={isAndroid ? 'none' : 'standard'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={handleRegionChange}
      style={styles.map}
    >
      <LocalTile
        pathTemplate={`${getTileDirectoryPath()}/{z}/{x}/{y}.png`}
        tileSize={TILE_IMAGE_SIZE}
        useAssets={isAndroid}
      />
      {markers.map(({ id, lat, lng, label, element, onPress }) => (
        <Marker
          key={id}
          accessibilityLabel={label}
          anchor={MARKER_ANCHOR}
          coordinate={{ latitude: lat, longitude: lng }}
          onPress={onPress}
        >
          {element}
        </Marker>
      ))}
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default NativeMapView;
