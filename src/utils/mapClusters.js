import Supercluster from 'supercluster';

import { getVisibleBounds, MAX_ZOOM, MIN_ZOOM } from './mapCamera';
import { TILE_SIZE } from './mercator';

const CLUSTER_RADIUS_POINTS = 48;

const convertToFeature = pin => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
  properties: pin,
});

const convertToItem = ({ geometry, properties }) => {
  if (!properties.cluster) {
    return properties;
  }
  const [lng, lat] = geometry.coordinates;
  return {
    id: properties.cluster_id,
    lat,
    lng,
    pinCount: properties.point_count,
  };
};

/** Groups `pins` by zoom. An item is a pin, or a cluster `{id, lat, lng, pinCount}`. */
export const createClusterIndex = pins => {
  const index = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_POINTS,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  }).load(pins.map(convertToFeature));

  return {
    listVisibleItems: (camera, size) => {
      // One zoom level wider, so that a pan reveals items before it ends.
      const bounds = getVisibleBounds(
        { ...camera, zoom: camera.zoom - 1 },
        size,
      );
      return index
        .getClusters(bounds, Math.round(camera.zoom))
        .map(convertToItem);
    },
    getExpansionZoom: cluster => index.getClusterExpansionZoom(cluster.id),
    listPinIds: cluster =>
      index.getLeaves(cluster.id, Infinity).map(leaf => leaf.properties.id),
  };
};
