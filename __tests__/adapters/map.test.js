import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { createMapAdapter } from '../../src/adapters/map';
import NativeMapView from '../../src/adapters/NativeMapView';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  LocalTile: 'LocalTile',
  Marker: 'Marker',
}));
jest.mock('expo-file-system', () => ({
  Paths: {
    bundle: 'file:///My%20Apps/Arnica.app',
    join: (...parts) => parts.join('/'),
  },
}));

const renderMap = () => {
  const onCameraChange = jest.fn();
  render(
    <NativeMapView
      camera={{ lat: 45.76, lng: 4.83, zoom: 12 }}
      size={{ width: 390, height: 560 }}
      markers={[]}
      onCameraChange={onCameraChange}
    />,
    { createNodeMock: () => ({ animateToRegion: jest.fn() }) },
  );
  return { mapView: screen.UNSAFE_getByType('MapView'), onCameraChange };
};

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', '', true],
  ['android', 'key', true],
  ['android', '', false],
])(
  'on %s with the key %j, has a native map: %s',
  (platform, apiKey, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Config.GOOGLE_MAPS_API_KEY = apiKey;

    expect(createMapAdapter().NativeMapView !== null).toBe(expected);
  },
);

it.each([
  [
    'ios',
    {
      pathTemplate: '/My Apps/Arnica.app/tiles/{z}/{x}/{y}.png',
      useAssets: false,
    },
  ],
  ['android', { pathTemplate: 'tiles/{z}/{x}/{y}.png', useAssets: true }],
])('reads the bundled tiles on %s', (platform, expectedProps) => {
  jest.replaceProperty(Platform, 'OS', platform);

  renderMap();

  expect(screen.UNSAFE_getByType('LocalTile').props).toMatchObject(
    expectedProps,
  );
});

it('reports a region of half the width as one more zoom level', () => {
  const { mapView, onCameraChange } = renderMap();
  const region = mapView.props.initialRegion;

  fireEvent(mapView, 'regionChangeComplete', {
    ...region,
    longitudeDelta: region.longitudeDelta / 2,
  });

  expect(onCameraChange).toHaveBeenCalledWith({
    lat: 45.76,
    lng: 4.83,
    zoom: expect.closeTo(13),
  });
});

it('does not report the region that it was given', () => {
  const { mapView, onCameraChange } = renderMap();

  fireEvent(mapView, 'regionChangeComplete', mapView.props.initialRegion);

  expect(onCameraChange).not.toHaveBeenCalled();
});
