// Stands in for react-native-maps, whose components need native views.
import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const nativeMethods = {
  animateCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
  getMapBoundaries: jest.fn(async () => ({
    southWest: { latitude: 37, longitude: 14 },
    northEast: { latitude: 38, longitude: 15 },
  })),
  redraw: jest.fn(),
  setCamera: jest.fn(),
};

function createMockComponent(testID: string) {
  return function MockComponent({
    ref,
    ...props
  }: ViewProps & { ref?: Ref<unknown> }) {
    useImperativeHandle(ref, () => nativeMethods);
    return <View {...props} testID={testID} />;
  };
}

export const Marker = createMockComponent('marker');
export const Polygon = createMockComponent('polygon');
export const Polyline = createMockComponent('polyline');
export const UrlTile = createMockComponent('tiles');
export default createMockComponent('map');
