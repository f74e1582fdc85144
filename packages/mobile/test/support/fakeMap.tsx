import { useEffect, useId } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../src/services/mapView';

export function createFakeMap() {
  const propsByMapId = new Map<string, MapViewProps>();

  function MapView(props: MapViewProps) {
    const mapId = useId();
    useEffect(() => {
      propsByMapId.set(mapId, props);
    });
    useEffect(() => () => void propsByMapId.delete(mapId), [mapId]);
    return (
      <View testID="map">
        {props.markers.map(({ id, content, onPress }) => (
          <Pressable key={id} accessible={false} onPress={onPress}>
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  /** The current props of the most recently mounted map. */
  function getMapProps(): MapViewProps {
    const props = [...propsByMapId.values()].at(-1);
    if (!props) {
      throw new Error('No MapView is mounted');
    }
    return props;
  }

  return { MapView, getMapProps };
}
