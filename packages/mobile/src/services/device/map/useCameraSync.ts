import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { MapCamera, MapViewProps } from '../../mapView';

/**
 * Calls `moveCamera` for each new camera, and again when the padding changes.
 * The first move is instant. The returned function reports a pan by the user,
 * after which only a new camera moves the map.
 */
export function useCameraSync(
  { camera, cameraDurationMs, padding }: MapViewProps,
  isMapReady: boolean,
  moveCamera: (durationMs: number) => void
): () => void {
  const appliedCameraRef = useRef<MapCamera | null>(null);
  const hasUserPannedRef = useRef(false);

  const applyCamera = useEffectEvent(() => {
    if (hasUserPannedRef.current && appliedCameraRef.current === camera) {
      return;
    }
    moveCamera(appliedCameraRef.current ? cameraDurationMs : 0);
    appliedCameraRef.current = camera;
    hasUserPannedRef.current = false;
  });

  const { top, right, bottom, left } = padding;
  useEffect(() => {
    if (isMapReady) {
      applyCamera();
    }
  }, [isMapReady, camera, top, right, bottom, left]);

  return useCallback(() => {
    hasUserPannedRef.current = true;
  }, []);
}
