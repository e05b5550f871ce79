import { createCanvas } from '@napi-rs/canvas';
import lineclip from 'lineclip';
import sharp from 'sharp';
import {
  getWorldSize,
  TILE_IMAGE_SIZE,
  TILE_SIZE,
} from '../../src/utils/mercator.js';
import { hasOverlap } from './labels.js';

const PIXEL_RATIO = TILE_IMAGE_SIZE / TILE_SIZE;
// Keeps the edges that clipping adds outside the image.
const CLIP_MARGIN = 32;
// A built-up area is a disc of about 4 km radius for 100,000 inhabitants.
const URBAN_RADIUS_FACTOR = 4.5e-7;
const MIN_URBAN_RADIUS = 3.5;

const COLORS = {
  water: '#C3DCEA',
  homeLand: '#F3F4EC',
  foreignLand: '#E7E7E4',
  urbanArea: '#F0E9DF',
  departmentLine: '#D9D9D2',
  cityLabel: '#3C4448',
  townLabel: '#5F686C',
};

/** Returns drawing functions that take world coordinates and skip what lies outside `tile`. */
const createPainter = (context, tile) => {
  const worldSize = getWorldSize(tile.zoom);
  const left = tile.x * TILE_SIZE;
  const top = tile.y * TILE_SIZE;
  const tileBox = [
    left - CLIP_MARGIN,
    top - CLIP_MARGIN,
    left + TILE_SIZE + CLIP_MARGIN,
    top + TILE_SIZE + CLIP_MARGIN,
  ].map(coordinate => coordinate / worldSize);
  const isVisible = ({ box }) => hasOverlap(box, tileBox);
  const convertPoint = ([x, y]) => [x * worldSize - left, y * worldSize - top];

  const tracePaths = paths => {
    context.beginPath();
    for (const points of paths.filter(({ length }) => length > 1)) {
      context.moveTo(...convertPoint(points[0]));
      points.slice(1).forEach(point => context.lineTo(...convertPoint(point)));
    }
  };

  return {
    fillRings: (rings, color) => {
      tracePaths(
        rings
          .filter(isVisible)
          .map(({ points }) => lineclip.polygon(points, tileBox)),
      );
      context.fillStyle = color;
      context.fill('evenodd');
    },
    strokeLines: (lines, color, width) => {
      tracePaths(
        lines
          .filter(isVisible)
          .flatMap(({ points }) => lineclip.polyline(points, tileBox)),
      );
      context.strokeStyle = color;
      context.lineWidth = width;
      context.stroke();
    },
    fillUrbanAreas: towns => {
      context.fillStyle = COLORS.urbanArea;
      for (const { x, y, population } of towns) {
        const radius = Math.sqrt(population) * URBAN_RADIUS_FACTOR;
        const box = [x - radius, y - radius, x + radius, y + radius];
        if (radius * worldSize >= MIN_URBAN_RADIUS && isVisible({ box })) {
          context.beginPath();
          context.arc(
            ...convertPoint([x, y]),
            radius * worldSize,
            0,
            2 * Math.PI,
          );
          context.fill();
        }
      }
    },
    drawLabels: labels => {
      context.lineWidth = 3;
      for (const { name, x, y, font, isCity, isForeign } of labels.filter(
        isVisible,
      )) {
        context.font = font;
        context.strokeStyle = isForeign ? COLORS.foreignLand : COLORS.homeLand;
        context.fillStyle = isCity ? COLORS.cityLabel : COLORS.townLabel;
        context.strokeText(name, ...convertPoint([x, y]));
        context.fillText(name, ...convertPoint([x, y]));
      }
    },
  };
};

/** Resolves the PNG bytes of `tile`. */
export const renderTile = (tile, sources, labels) => {
  const context = createCanvas(TILE_IMAGE_SIZE, TILE_IMAGE_SIZE).getContext(
    '2d',
  );
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  Object.assign(context, {
    lineCap: 'round',
    lineJoin: 'round',
    textAlign: 'center',
    textBaseline: 'middle',
  });
  const painter = createPainter(context, tile);

  painter.fillRings(sources.homeLand, COLORS.homeLand);
  // Built-up areas and department lines must stop at the coast, so the sea is added behind them.
  context.globalCompositeOperation = 'source-atop';
  painter.fillUrbanAreas(sources.towns);
  painter.strokeLines(sources.departmentLines, COLORS.departmentLine, 0.6);
  context.globalCompositeOperation = 'destination-over';
  painter.fillRings(sources.foreignLand, COLORS.foreignLand);
  context.fillStyle = COLORS.water;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.globalCompositeOperation = 'source-over';
  painter.strokeLines(sources.rivers, COLORS.water, 1.45 ** (tile.zoom - 7));
  painter.drawLabels(labels);

  const { data } = context.getImageData(0, 0, TILE_IMAGE_SIZE, TILE_IMAGE_SIZE);
  return sharp(data, {
    raw: { width: TILE_IMAGE_SIZE, height: TILE_IMAGE_SIZE, channels: 4 },
  })
    .removeAlpha()
    .png({ colors: 16, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
};
