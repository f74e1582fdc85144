import type { Position } from '../../src/domain/apiTypes';
import type { LocationSource, Speaker } from '../../src/services/services';

export interface DriveSimulator {
  locationSource: Pick<LocationSource, 'watchLocation'>;
  speaker: Speaker;
  moveTo(position: Position): void;
}

export function createDriveSimulator(start: Position): DriveSimulator {
  let { lat, lng } = start;
  return {
    locationSource: {
      watchLocation(onFix) {
        const emitFix = () =>
          onFix({
            lat,
            lng,
            accuracyM: 5,
            headingDeg: null,
            speedMps: 0,
            timestampMs: Date.now(),
          });
        emitFix();
        const timer = setInterval(emitFix, 1_000);
        return () => clearInterval(timer);
      },
    },
    speaker: { speak: () => Promise.resolve(), stop() {} },
    moveTo(position) {
      ({ lat, lng } = position);
    },
  };
}
