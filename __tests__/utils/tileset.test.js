import fs from 'node:fs';
import path from 'node:path';

import tileset from '../../assets/tiles/tileset.json';
import { getTilePath, listTiles } from '../../src/utils/mercator';

const TILE_DIRECTORY = path.join(__dirname, '../../assets/tiles');
const MAX_BYTE_COUNT = 8_000_000;

const expectedPaths = tileset.areas
  .flatMap(({ bounds, minZoom, maxZoom }) =>
    Array.from({ length: maxZoom - minZoom + 1 }, (_, index) =>
      listTiles(bounds, minZoom + index),
    ),
  )
  .flat()
  .map(tile => path.join(TILE_DIRECTORY, getTilePath(tile)));

it('bundles every tile that the tileset declares', () => {
  expect(expectedPaths.filter(filePath => !fs.existsSync(filePath))).toEqual(
    [],
  );
});

it('keeps the tiles within the size limit', () => {
  const byteCount = expectedPaths.reduce(
    (total, filePath) => total + fs.statSync(filePath).size,
    0,
  );

  expect(byteCount).toBeLessThanOrEqual(MAX_BYTE_COUNT);
});
