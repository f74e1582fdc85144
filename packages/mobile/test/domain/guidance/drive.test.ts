import {
  applyFix,
  avoidRoad,
  createDrive,
} from '../../../src/domain/guidance/drive';
import { needsNewRoute } from '../../../src/domain/guidance/reroute';
import { buildActiveTrip, buildRoute, standAt } from '../../support/drives';

const route = buildRoute('0,0 0,500 500,500');

it.each([
  ['enters', 'segment-1', true],
  ['only starts on', 'segment-0', false],
])(
  'resumes a route that %s avoided %s with needsNewRoute %s',
  (_, segmentId, expected) => {
    const { trip, itinerary } = buildActiveTrip(route);

    const { guidance, reroute } = createDrive(trip, {
      ...itinerary,
      avoidedSegmentIds: [segmentId],
    });

    expect(needsNewRoute(guidance, reroute)).toBe(expected);
  }
);

it('avoids a road that was offered at another distance along the previous route', () => {
  const { trip, itinerary } = buildActiveTrip(route);
  const road = { streetName: null, segmentIds: ['segment-1'], toM: 100 };
  const drive = avoidRoad(createDrive(trip, itinerary), road);

  const update = applyFix(drive, { ...standAt('0,200')[0], timestampMs: 0 });

  expect(update.drive.reroute?.avoidedRoad).toBe(road);
});
