import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { GoogleMapProps, MapHandle } from '@/lib/platform';

import { GoogleMap } from './GoogleMap';

const mockMap = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: async () => ({ center: { latitude: -34.6, longitude: -58.4 }, zoom: 12.5 }),
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function StubMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMap);
      return <View testID="map" {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
  };
});

const GOOGLE_CAMERA = { center: { latitude: 1, longitude: 2 }, zoom: 3, heading: 0, pitch: 0 };

function renderMap(overrides: Partial<GoogleMapProps> = {}) {
  jest.clearAllMocks();
  const ref = createRef<MapHandle>();
  const handlers = {
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onLoad: jest.fn(),
  };
  render(
    <GoogleMap
      ref={ref}
      initialCamera={{ lat: 51, lng: -2, zoom: 11 }}
      markers={[]}
      circle={null}
      circleColors={{ fill: 'green', stroke: 'black' }}
      colorScheme="light"
      zoomRange={{ min: 2, max: 20 }}
      bottomInset={0}
      {...handlers}
      {...overrides}
    />,
  );
  return { ref, ...handlers };
}

function emitMapEvent(name: string, nativeEvent = {}) {
  return act(async () => screen.getByTestId('map').props[name]({ nativeEvent }));
}

it('reports the camera when the map comes to rest', async () => {
  const { onCameraChange } = renderMap();
  await emitMapEvent('onMapReady');

  await emitMapEvent('onRegionChangeComplete');

  expect(onCameraChange).toHaveBeenCalledWith({ lat: -34.6, lng: -58.4, zoom: 12.5 });
});

it('animates the camera of a ready map', async () => {
  const { ref } = renderMap();
  await emitMapEvent('onMapReady');

  ref.current!.animateCamera({ lat: 1, lng: 2, zoom: 3 });

  expect(mockMap.animateCamera).toHaveBeenCalledWith(GOOGLE_CAMERA);
});

it('applies an earlier camera move once the map is ready', async () => {
  const { ref } = renderMap();
  ref.current!.animateCamera({ lat: 1, lng: 2, zoom: 3 });

  await emitMapEvent('onMapReady');

  expect(mockMap.setCamera).toHaveBeenCalledWith(GOOGLE_CAMERA);
});

it.each([
  ['press', [[{ lat: 5, lng: 6 }]]],
  ['marker-press', []],
])('translates the action %s into the map presses %j', async (action, expectedCalls) => {
  const { onPress } = renderMap();

  await emitMapEvent('onPress', { action, coordinate: { latitude: 5, longitude: 6 } });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

it('centres a marker icon on its coordinates', () => {
  renderMap({
    markers: [
      { id: 'a', coordinates: { lat: 5, lng: 6 }, iconUri: 'data:', label: 'Oak', zIndex: 1 },
    ],
  });

  expect(screen.getByTestId('marker').props).toMatchObject({
    coordinate: { latitude: 5, longitude: 6 },
    icon: { uri: 'data:' },
    anchor: { x: 0.5, y: 0.5 },
  });
});

it('draws a circle with its radius in metres', () => {
  renderMap({ circle: { center: { lat: 5, lng: 6 }, radiusMeters: 1_500 } });

  expect(screen.getByTestId('circle').props).toMatchObject({
    center: { latitude: 5, longitude: 6 },
    radius: 1_500,
  });
});
