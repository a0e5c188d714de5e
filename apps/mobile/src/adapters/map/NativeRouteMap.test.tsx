import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeRouteMap } from './NativeRouteMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const fitToCoordinates = jest.fn();
const start = { latitude: 52, longitude: 13 };
const end = { latitude: 52.01, longitude: 13 };
const padding = { top: 100, right: 32, bottom: 32, left: 32 };

beforeEach(() => {
  fitToCoordinates.mockClear();
});

function renderMap() {
  const markers = [{ coordinate: end, label: '1' }];
  render(
    <NativeRouteMap coordinates={[start, end]} markers={markers} padding={padding} isInteractive />,
    { createNodeMock: () => ({ fitToCoordinates }) },
  );
}

test('fits the route once the map is ready and has a size', () => {
  renderMap();

  fireEvent(screen.root, 'mapReady');
  fireEvent(screen.root, 'layout');

  expect(fitToCoordinates).toHaveBeenCalledWith([start, end], {
    edgePadding: padding,
    animated: false,
  });
});

test('does not fit the route into a map without a size', () => {
  renderMap();

  fireEvent(screen.root, 'mapReady');

  expect(fitToCoordinates).not.toHaveBeenCalled();
});
