import {
  constrainCamera,
  fitCamera,
  getPinArea,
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

it('covers the whole view with the pin area', () => {
  const camera = { ...LYON, zoom: 11.6 };
  const [west, south, east, north] = getVisibleBounds(camera, SIZE);

  const area = getPinArea(camera, SIZE);

  expect(area.west).toBeLessThan(west);
  expect(area.south).toBeLessThan(south);
  expect(area.east).toBeGreaterThan(east);
  expect(area.north).toBeGreaterThan(north);
});

it('keeps the pin area through a short pan', () => {
  expect(getPinArea({ ...LYON, lng: 4.837, zoom: 13 }, SIZE)).toEqual(
    getPinArea({ ...LYON, zoom: 13 }, SIZE),
  );
});
