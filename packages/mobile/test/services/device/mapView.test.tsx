import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PixelRatio, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createI18n } from '../../../src/i18n/createI18n';
import { createMapView } from '../../../src/services/device/map/createMapView';
import type {
  MapCamera,
  MapLine,
  MapMarker,
  MapViewProps,
} from '../../../src/services/mapView';
import { nativeMethods } from '../../support/mockNativeMaps';
import {
  flushPromises,
  mockPlatform,
  PLATFORMS,
} from '../../support/nativePlatform';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../support/mockNativeMaps')
);

const CAMERA: MapCamera = { kind: 'center', center: [14.2, 37.3], zoom: 16 };
const PADDING = { top: 100, right: 0, bottom: 250, left: 0 };
const LINE: MapLine = {
  id: 'route',
  coordinates: [
    [14.2, 37.3],
    [14.3, 37.4],
  ],
  color: '#1DB25D',
  width: 4,
};
const MARKER: MapMarker = {
  id: 'pin',
  coordinate: [14, 37],
  anchor: { x: 0.5, y: 1 },
  content: <Text>Pin</Text>,
};
const i18n = createI18n('en');

function renderMap(
  initialProps?: Partial<MapViewProps>,
  token: string | null = 'pk.test'
) {
  const MapView = createMapView(token);
  const buildElement = (props?: Partial<MapViewProps>) => (
    <I18nextProvider i18n={i18n}>
      <MapView
        camera={CAMERA}
        cameraDurationMs={500}
        padding={PADDING}
        lines={[]}
        markers={[]}
        {...initialProps}
        {...props}
      />
    </I18nextProvider>
  );
  render(buildElement());
  const map = screen.getByTestId('map');
  fireEvent(map, 'layout');
  fireEvent(map, 'mapReady');
  return {
    map,
    setProps: (props: Partial<MapViewProps>) =>
      screen.rerender(buildElement(props)),
  };
}

beforeEach(() => jest.clearAllMocks());

describe.each(PLATFORMS)('on %s', platformName => {
  beforeEach(() => void mockPlatform(platformName));

  it('replaces the base map with Mapbox tiles', () => {
    const { map } = renderMap();

    expect(map).toHaveProp(
      'mapType',
      { ios: 'standard', android: 'none' }[platformName]
    );
    expect(screen.getByTestId('tiles').props).toMatchObject({
      urlTemplate: expect.stringMatching(/^https:..api.mapbox.com.*=pk.test$/),
      shouldReplaceMapContent: platformName === 'ios',
    });
  });

  it('credits Mapbox with its logo and three links', () => {
    renderMap();

    expect(screen.getByLabelText('Mapbox')).toBeOnTheScreen();
    expect(screen.getAllByRole('link')).toHaveLength(3);
  });

  it("shows the platform's map when there is no token", () => {
    const { map } = renderMap({}, null);

    expect(map).toHaveProp('mapType', 'standard');
    expect(screen.queryByTestId('tiles')).toBeNull();
    expect(screen.getByRole('link')).toHaveTextContent('© OpenStreetMap');
  });

  it('sets the first camera without animation', () => {
    renderMap();

    expect(nativeMethods.setCamera).toHaveBeenCalledTimes(1);
    expect(nativeMethods.animateCamera).not.toHaveBeenCalled();
  });

  it('halves the altitude for each zoom level', () => {
    const { setProps } = renderMap();
    const [{ altitude }] = nativeMethods.setCamera.mock.lastCall;

    setProps({ camera: { ...CAMERA, zoom: 17 } });

    expect(nativeMethods.animateCamera).toHaveBeenCalledWith(
      expect.objectContaining({ zoom: 17, altitude: altitude / 2 }),
      { duration: 500 }
    );
  });

  it('fits a bounds camera by its corners', () => {
    const bounds = { west: 14, south: 37, east: 15, north: 38 };

    renderMap({ camera: { kind: 'bounds', bounds } });

    expect(nativeMethods.fitToCoordinates).toHaveBeenCalledWith(
      [
        { latitude: 37, longitude: 14 },
        { latitude: 38, longitude: 15 },
      ],
      { animated: false }
    );
  });

  it('counts the safe area once in the padding', () => {
    const insets = { top: 60, right: 0, bottom: 30, left: 0 };
    jest.mocked(useSafeAreaInsets).mockReturnValue(insets);

    expect(renderMap().map.props.mapPadding).toMatchObject(
      { ios: { top: 40, bottom: 220 }, android: PADDING }[platformName]
    );
  });

  it('applies the camera again when the padding changes', () => {
    renderMap().setProps({ padding: { ...PADDING, bottom: 400 } });

    expect(nativeMethods.animateCamera).toHaveBeenCalledTimes(1);
  });

  it("keeps the user's view when the padding changes after a pan", () => {
    const { map, setProps } = renderMap();

    fireEvent(map, 'panDrag');
    setProps({ padding: { ...PADDING, bottom: 400 } });

    expect(nativeMethods.animateCamera).not.toHaveBeenCalled();
  });

  it('reports the initial viewport', async () => {
    const onViewportChange = jest.fn();

    renderMap({ onViewportChange });
    await flushPromises();

    expect(onViewportChange).toHaveBeenCalledWith({
      west: 14,
      south: 37,
      east: 15,
      north: 38,
    });
  });

  it('reports a long press as longitude and latitude', () => {
    const onLongPress = jest.fn();
    const coordinate = { latitude: 37.3, longitude: 14.2 };

    fireEvent(renderMap({ onLongPress }).map, 'longPress', {
      nativeEvent: { coordinate },
    });

    expect(onLongPress).toHaveBeenCalledWith([14.2, 37.3]);
  });

  it('moves an animated marker over the duration of the camera', () => {
    const marker = { ...MARKER, isAnimated: true };
    const getLongitude = () =>
      screen.getByTestId('marker').props.coordinate.longitude;

    renderMap({ markers: [marker] }).setProps({
      markers: [{ ...marker, coordinate: [15, 37] }],
    });

    act(() => jest.advanceTimersByTime(250));
    expect(getLongitude()).toBeCloseTo(14.5, 1);
    act(() => jest.advanceTimersByTime(300));
    expect(getLongitude()).toBe(15);
  });

  it('does not redraw the lines when the camera moves', () => {
    const { setProps } = renderMap({ lines: [LINE] });
    const { coordinates } = screen.getByTestId('polyline').props;

    setProps({ camera: { ...CAMERA, zoom: 17 } });

    expect(screen.getByTestId('polyline').props.coordinates).toBe(coordinates);
  });
});

describe('only on ios', () => {
  beforeEach(() => void mockPlatform('ios'));

  it('remounts an unchanged line to keep it above a new one', () => {
    const { setProps } = renderMap({ lines: [LINE] });
    const initialPolyline = screen.getByTestId('polyline');

    setProps({ lines: [{ ...LINE, id: 'casing' }, LINE] });

    expect(screen.getAllByTestId('polyline').includes(initialPolyline)).toBe(
      false
    );
  });

  it("converts a marker's anchor to a centre offset", () => {
    renderMap({ markers: [MARKER] });

    fireEvent(screen.getByText('Pin'), 'layout', {
      nativeEvent: { layout: { width: 30, height: 40 } },
    });

    expect(screen.getByTestId('marker')).toHaveProp('centerOffset', {
      x: 0,
      y: -20,
    });
  });
});

describe('only on android', () => {
  beforeEach(() => {
    mockPlatform('android');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  });

  it("redraws a marker's bitmap for new content instead of tracking it", () => {
    const { setProps } = renderMap({ markers: [MARKER] });
    nativeMethods.redraw.mockClear();

    setProps({ markers: [{ ...MARKER, content: <Text>Flag</Text> }] });

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
    expect(nativeMethods.redraw).toHaveBeenCalledTimes(1);
  });

  it('draws dashes with butt caps, in pixels', () => {
    renderMap({ lines: [{ ...LINE, dashPattern: [5, 4] }] });

    expect(screen.getByTestId('polyline').props).toMatchObject({
      lineCap: 'butt',
      lineDashPattern: [15, 12],
    });
  });

  it('measures the gap of a dotted line between the edges of its dots', () => {
    renderMap({ lines: [{ ...LINE, width: 4, dashPattern: [0, 9] }] });

    expect(screen.getByTestId('polyline').props).toMatchObject({
      lineCap: 'round',
      lineDashPattern: [0, 15],
    });
  });
});
