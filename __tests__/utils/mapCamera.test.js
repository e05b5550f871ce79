import {
  constrainCamera,
  fitCamera,
  getVisibleBounds,
  listVisibleTiles,
} from '../../src/utils/mapCamera';

const SIZE = { width: 390, height: 560 };
const LYON = { lat: 45.764, lng: 4.836 };
const EPINAL = { lat: 48.174, lng: 6.451 };
const CAYENNE = { lat: 4.937, lng: -52.326 };

it.each([
  [LYON, 13],
  [EPINAL, 9],
])('limits the zoom at %j to %i', (position, expectedZoom) => {
  expect(constrainCamera({ ...position, zoom: 18 }).zoom).toBe(expectedZoom);
});

it('keeps the centre within the tiles', () => {
  expect(constrainCamera({ ...CAYENNE, zoom: 6 })).toEqual({
    lat: 41.3,
    lng: -5.2,
    zoom: 6,
  });
});

it('fits every position into the view', () => {
  const [west, south, east, north] = getVisibleBounds(
    fitCamera([LYON, EPINAL], SIZE),
    SIZE,
  );

  expect(west).toBeLessThan(LYON.lng);
  expect(south).toBeLessThan(LYON.lat);
  expect(east).toBeGreaterThan(EPINAL.lng);
  expect(north).toBeGreaterThan(EPINAL.lat);
});

it('ignores a position outside the tiles when fitting', () => {
  expect(fitCamera([LYON, CAYENNE], SIZE)).toEqual(fitCamera([LYON], SIZE));
});

it('lists the XYZ tile under the camera', () => {
  expect(listVisibleTiles({ ...LYON, zoom: 13 }, SIZE)).toContainEqual({
    zoom: 13,
    x: 4206,
    y: 2922,
  });
});
