import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { getWorldSize } from '../../src/utils/mercator.js';

const MIN_POPULATION_BY_ZOOM = {
  4: 400_000,
  5: 200_000,
  6: 70_000,
  7: 20_000,
  8: 7_000,
  9: 3_000,
};
const FOREIGN_POPULATION_FACTOR = 6;
const MIN_FOREIGN_POPULATION = 80_000;
const MIN_CITY_POPULATION = 200_000;
const LABEL_MARGIN = 10;

for (const name of ['Lato-Regular', 'Lato-Bold']) {
  const url = new URL(`../../assets/fonts/${name}.ttf`, import.meta.url);
  GlobalFonts.registerFromPath(fileURLToPath(url), name);
}

/** Boxes are `[minX, minY, maxX, maxY]`. */
export const hasOverlap = (first, second) =>
  first[0] < second[2] &&
  second[0] < first[2] &&
  first[1] < second[3] &&
  second[1] < first[3];

const isLabelled = ({ population, isForeign }, zoom) => {
  const minPopulation = MIN_POPULATION_BY_ZOOM[zoom] ?? 0;
  return isForeign
    ? population >=
        Math.max(
          MIN_FOREIGN_POPULATION,
          minPopulation * FOREIGN_POPULATION_FACTOR,
        )
    : population >= minPopulation;
};

/** Lays out a whole zoom level at once, so that a label continues across a tile edge. Earlier `towns` win. */
export const layOutLabels = (towns, zoom) => {
  const context = createCanvas(1, 1).getContext('2d');
  const worldSize = getWorldSize(zoom);
  const labels = [];

  for (const town of towns.filter(candidate => isLabelled(candidate, zoom))) {
    const isCity = !town.isForeign && town.population >= MIN_CITY_POPULATION;
    const fontSize = isCity ? 14 : 11;
    const font = `${fontSize}px ${isCity ? 'Lato-Bold' : 'Lato-Regular'}`;
    context.font = font;
    const halfWidth =
      (context.measureText(town.name).width / 2 + LABEL_MARGIN) / worldSize;
    const halfHeight = (fontSize / 2 + LABEL_MARGIN) / worldSize;
    const box = [
      town.x - halfWidth,
      town.y - halfHeight,
      town.x + halfWidth,
      town.y + halfHeight,
    ];
    if (!labels.some(label => hasOverlap(label.box, box))) {
      labels.push({ ...town, isCity, font, box });
    }
  }
  return labels;
};
