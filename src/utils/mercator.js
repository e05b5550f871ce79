/** The side of a tile on screen, in points. */
export const TILE_SIZE = 256;

/** The side of a tile's image, in pixels. */
export const TILE_IMAGE_SIZE = 512;

/** The side of the whole world at `zoom`, in points. */
export const getWorldSize = zoom => {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
};

/** Web Mercator. `x` and `y` run from 0 to 1, from the north-west corner of the world. */
export const projectPosition = ({ lat, lng }) => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
});

export const unprojectPoint = ({ x, y }) => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lng: (x - 0.5) * 360,
});

/** The inclusive tile indexes that cover the bounds at `zoom`, with a margin of one tile. */
export const getTileRange = ([west, south, east, north], zoom) => {
  const getTileIndex = coordinate => Math.floor(coordinate * 2 ** zoom);
  const northWest = projectPosition({ lat: north, lng: west });
  const southEast = projectPosition({ lat: south, lng: east });
  return {
    minX: getTileIndex(northWest.x) - 1,
    maxX: getTileIndex(southEast.x) + 1,
    minY: getTileIndex(northWest.y) - 1,
    maxY: getTileIndex(southEast.y) + 1,
  };
};

export const listTiles = (bounds, zoom) => {
  const { minX, maxX, minY, maxY } = getTileRange(bounds, zoom);
  const tiles = [];
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
};

export const getTilePath = ({ zoom, x, y }) => `${zoom}/${x}/${y}.png`;
