import fs from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getTilePath, listTiles } from '../../src/utils/mercator.js';
import { layOutLabels } from './labels.js';
import { renderTile } from './renderTile.js';
import { loadSources } from './sources.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/tiles');

const removeTiles = async () => {
  const entries = await fs.readdir(OUTPUT_DIRECTORY, { withFileTypes: true });
  for (const { name } of entries.filter(entry => entry.isDirectory())) {
    await fs.rm(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  }
};

const writeZoomLevel = async (zoom, areas, sources) => {
  const labels = layOutLabels(sources.towns, zoom);
  const tiles = areas
    .filter(area => area.minZoom <= zoom && zoom <= area.maxZoom)
    .flatMap(area => listTiles(area.bounds, zoom));
  let byteCount = 0;
  for (const tile of tiles) {
    const bytes = await renderTile(tile, sources, labels);
    const filePath = path.join(OUTPUT_DIRECTORY, getTilePath(tile));
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, bytes);
    byteCount += bytes.length;
  }
  console.log(`zoom ${zoom}: ${tiles.length} tiles, ${byteCount} bytes`);
};

const { values: options } = parseArgs({
  options: { 'share-directory': { type: 'string', default: '/usr/share' } },
});
const { areas } = JSON.parse(
  await fs.readFile(path.join(OUTPUT_DIRECTORY, 'tileset.json'), 'utf8'),
);
const sources = await loadSources(options['share-directory']);
const maxZoom = Math.max(...areas.map(area => area.maxZoom));

await removeTiles();
for (let zoom = areas[0].minZoom; zoom <= maxZoom; zoom += 1) {
  await writeZoomLevel(zoom, areas, sources);
}
