import tileset from '../../assets/tiles/tileset.json';
import {
  getTileRange,
  getWorldSize,
  listTiles,
  projectPosition,
  TILE_SIZE,
  unprojectPoint,
} from './mercator';

// A camera is `{lat, lng, zoom}`, a size is `{width, height}` and bounds are `[west, south, east, north]`.

const [BASE_AREA] = tileset.areas;
const FIT_PADDING = 40;
const PIN_AREA_STEP = TILE_SIZE / 2;

export const MAP_ATTRIBUTION = tileset.attribution;
export const MIN_ZOOM = BASE_AREA.minZoom;
export const MAX_ZOOM = Math.max(...tileset.areas.map(area => area.maxZoom));

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

const isWithinBounds = ({ lat, lng }, [west, south, east, north]) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

export const isMapped = position => isWithinBounds(position, BASE_AREA.bounds);

/** The highest zoom that has tiles at `position`. */
export const getMaxZoom = position =>
  Math.max(
    BASE_AREA.maxZoom,
    ...tileset.areas
      .filter(area => isWithinBounds(position, area.bounds))
      .map(area => area.maxZoom),
  );

/** Returns the nearest camera that the bundled tiles can serve. */
export const constrainCamera = ({ lat, lng, zoom }) => {
  const [west, south, east, north] = BASE_AREA.bounds;
  const center = {
    lat: clampValue(lat, south, north),
    lng: clampValue(lng, west, east),
  };
  return { ...center, zoom: clampValue(zoom, MIN_ZOOM, getMaxZoom(center)) };
};

const getExtent = values => {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, length: max - min };
};

/** Returns a camera that shows the mapped `positions`, or the whole map when there is none. */
export const fitCamera = (positions, { width, height }) => {
  const [west, south, east, north] = BASE_AREA.bounds;
  const mappedPositions = positions.filter(isMapped);
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  const points = (mappedPositions.length > 0 ? mappedPositions : corners).map(
    projectPosition,
  );
  const x = getExtent(points.map(point => point.x));
  const y = getExtent(points.map(point => point.y));
  const getFittingWorldSize = (viewLength, extent) =>
    Math.max(1, viewLength - 2 * FIT_PADDING) / extent.length;
  const worldSize = Math.min(
    getFittingWorldSize(width, x),
    getFittingWorldSize(height, y),
  );
  return constrainCamera({
    ...unprojectPoint({ x: x.center, y: y.center }),
    zoom: Math.log2(worldSize / TILE_SIZE),
  });
};

export const getVisibleBounds = (camera, { width, height }) => {
  const { x, y } = projectPosition(camera);
  const halfWidth = width / 2 / getWorldSize(camera.zoom);
  const halfHeight = height / 2 / getWorldSize(camera.zoom);
  const southWest = unprojectPoint({ x: x - halfWidth, y: y + halfHeight });
  const northEast = unprojectPoint({ x: x + halfWidth, y: y - halfHeight });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
};

const isTileBundled = ({ zoom, x, y }) =>
  tileset.areas
    .filter(area => area.minZoom <= zoom && zoom <= area.maxZoom)
    .map(area => getTileRange(area.bounds, zoom))
    .some(
      ({ minX, maxX, minY, maxY }) =>
        x >= minX && x <= maxX && y >= minY && y <= maxY,
    );

/** In drawing order. The coarser level shows where the finer one is missing or still loading. */
export const listVisibleTiles = (camera, size) => {
  const bounds = getVisibleBounds(camera, size);
  const tileZoom = Math.round(camera.zoom);
  return [tileZoom - 1, tileZoom]
    .flatMap(zoom => listTiles(bounds, zoom))
    .filter(isTileBundled);
};

/** Returns the view's edges, rounded outwards to a grid so that a short pan requests no pins. */
export const getPinArea = (camera, size) => {
  const [west, south, east, north] = getVisibleBounds(camera, size);
  const stepCount = getWorldSize(Math.round(camera.zoom)) / PIN_AREA_STEP;
  const roundCorner = (corner, round) => {
    const { x, y } = projectPosition(corner);
    return unprojectPoint({
      x: round(x * stepCount) / stepCount,
      y: round(y * stepCount) / stepCount,
    });
  };
  const northWest = roundCorner({ lat: north, lng: west }, Math.floor);
  const southEast = roundCorner({ lat: south, lng: east }, Math.ceil);
  return {
    west: northWest.lng,
    south: southEast.lat,
    east: southEast.lng,
    north: northWest.lat,
  };
};

/** Returns a camera at `zoom` that shows `position` a quarter of the view's height above the centre. */
export const frameInUpperHalf = (position, zoom, size) => {
  const { x, y } = projectPosition(position);
  return {
    ...unprojectPoint({ x, y: y + size.height / 4 / getWorldSize(zoom) }),
    zoom,
  };
};
