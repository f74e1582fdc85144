import { useEffect, useEffectEvent, useState } from 'react';

import type { LngLat } from '../../../domain/apiTypes';

/**
 * Moves to each new target at a constant speed. The library's own marker
 * animation is unsuitable: on iOS it ignores a target that arrives mid-move.
 */
export function useAnimatedCoordinate(
  target: LngLat,
  durationMs: number
): LngLat {
  const [targetLng, targetLat] = target;
  const [coordinate, setCoordinate] = useState(target);
  const getCoordinate = useEffectEvent(() => coordinate);

  useEffect(() => {
    const [startLng, startLat] = getCoordinate();
    if (startLng === targetLng && startLat === targetLat) {
      return;
    }
    const endMs = Date.now() + durationMs;
    let frameId = requestAnimationFrame(function drawFrame() {
      const remainingMs = endMs - Date.now();
      const remainingShare = remainingMs > 0 ? remainingMs / durationMs : 0;
      setCoordinate([
        targetLng + (startLng - targetLng) * remainingShare,
        targetLat + (startLat - targetLat) * remainingShare,
      ]);
      if (remainingShare > 0) {
        frameId = requestAnimationFrame(drawFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [targetLng, targetLat, durationMs]);

  return durationMs > 0 ? coordinate : target;
}
