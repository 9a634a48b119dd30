import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMapView } from '../GoogleMapView';

const mockMap = { animateCamera: jest.fn(), getCamera: jest.fn() };
const mockMarker = { hideCallout: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View testID="map" {...props} />;
  }
  function MockMarker({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMarker);
    return <View testID="marker" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: MockMarker,
    PROVIDER_GOOGLE: 'google',
  };
});

const PIN = { id: 'a', lat: 58.4, lng: 15.5, tone: 'neutral', label: 'Mossen, No verdict' };

function renderMap() {
  const props = {
    camera: { lat: 58, lng: 15, zoom: 14 },
    bottomInset: 140,
    mapType: 'satellite',
    pins: [PIN],
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onPinPress: jest.fn(),
    onTilesLoad: jest.fn(),
    onError: jest.fn(),
  };
  render(<GoogleMapView {...props} />);
  return {
    ...props,
    changeProps: (changes) => screen.rerender(<GoogleMapView {...props} {...changes} />),
  };
}

const getMap = () => screen.getByTestId('map');
const emitMapEvent = (...event) => act(async () => fireEvent(getMap(), ...event));

beforeEach(() => jest.clearAllMocks());

test('opens a north-up Google map without the directions toolbar', () => {
  renderMap();

  expect(getMap().props).toMatchObject({
    provider: 'google',
    initialCamera: { center: { latitude: 58, longitude: 15 }, zoom: 14, heading: 0, pitch: 0 },
    rotateEnabled: false,
    toolbarEnabled: false,
    liteMode: false,
    showsUserLocation: false,
  });
});

test.each([
  ['satellite', 'hybrid'],
  ['standard', 'standard'],
])('shows the %s view as %s', (mapType, expectedType) => {
  renderMap().changeProps({ mapType });

  expect(getMap()).toHaveProp('mapType', expectedType);
});

test('shows the user while a position is given', () => {
  renderMap().changeProps({ userPosition: { lat: 58, lng: 15 } });

  expect(getMap()).toHaveProp('showsUserLocation', true);
});

test('draws a default pin that is blue without a verdict', () => {
  renderMap();

  expect(screen.getByTestId('marker')).toBeEmptyElement();
  expect(screen.getByTestId('marker').props).toMatchObject({
    coordinate: { latitude: 58.4, longitude: 15.5 },
    pinColor: '#3F6FA8',
    title: 'Mossen, No verdict',
    stopPropagation: true,
  });
});

test('reports a pressed pin', () => {
  const { onPinPress } = renderMap();

  fireEvent.press(screen.getByTestId('marker'));

  expect(onPinPress).toHaveBeenCalledWith(PIN);
});

test('reports the position of a press on the map', async () => {
  const { onPress } = renderMap();

  await emitMapEvent('press', { nativeEvent: { coordinate: { latitude: 59, longitude: 16 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 59, lng: 16 });
});

test('reports loaded tiles', async () => {
  const { onTilesLoad } = renderMap();

  await emitMapEvent('mapLoaded');

  expect(onTilesLoad).toHaveBeenCalledTimes(1);
});

test('sets no padding until the map is ready', async () => {
  renderMap();
  expect(getMap().props.mapPadding).toBeUndefined();

  await emitMapEvent('mapReady');

  expect(getMap()).toHaveProp('mapPadding', { top: 0, right: 0, bottom: 140, left: 0 });
});

test('defers a camera change until the map is ready', async () => {
  renderMap().changeProps({ camera: { lat: 59, lng: 16, zoom: 17 } });
  expect(mockMap.animateCamera).not.toHaveBeenCalled();

  await emitMapEvent('mapReady');

  expect(mockMap.animateCamera).toHaveBeenCalledWith(
    { center: { latitude: 59, longitude: 16 }, zoom: 17, heading: 0, pitch: 0 },
    { duration: 220 },
  );
});

test('does not move the camera during a gesture', async () => {
  const { changeProps } = renderMap();
  await emitMapEvent('mapReady');
  await emitMapEvent('regionChangeStart', {}, { isGesture: true });
  mockMap.animateCamera.mockClear();

  changeProps({ camera: { lat: 59, lng: 16, zoom: 17 } });

  expect(mockMap.animateCamera).not.toHaveBeenCalled();
});

test.each([
  [true, [[{ lat: 59, lng: 16, zoom: 12.5 }]]],
  [false, []],
])('reports the camera only after a gesture (isGesture: %s)', async (isGesture, expectedCalls) => {
  const { onCameraChange } = renderMap();
  mockMap.getCamera.mockResolvedValue({ center: { latitude: 59, longitude: 16 }, zoom: 12.5 });

  await emitMapEvent('regionChangeComplete', {}, { isGesture });

  expect(onCameraChange.mock.calls).toEqual(expectedCalls);
});

test('reports a camera that cannot be read', async () => {
  const { onError } = renderMap();
  mockMap.getCamera.mockRejectedValue(new Error('view not found'));

  await emitMapEvent('regionChangeComplete', {}, { isGesture: true });

  expect(onError).toHaveBeenCalledWith(new Error('view not found'));
});

test('keeps its markers in one order when the pins are reordered', () => {
  const { changeProps } = renderMap();

  changeProps({ pins: [{ ...PIN, id: 'b', label: 'Åkanten' }, PIN] });

  expect(screen.getAllByTestId('marker').map(({ props }) => props.title)).toEqual([
    'Mossen, No verdict',
    'Åkanten',
  ]);
});

test('hides the info window of a pin that is deselected', () => {
  const { changeProps } = renderMap();
  fireEvent.press(screen.getByTestId('marker'));
  changeProps({ pins: [{ ...PIN, isSelected: true }] });

  changeProps({ pins: [PIN] });

  expect(mockMarker.hideCallout).toHaveBeenCalledTimes(1);
});
