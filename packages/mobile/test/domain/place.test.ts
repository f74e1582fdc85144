import { addRecentPlace, type RecentPlace } from '../../src/domain/place';
import { buildGeocodedPlace } from '../support/builders';

function getRecentIds(usedIds: string[]) {
  return usedIds
    .reduce<RecentPlace[]>(
      (places, id) =>
        addRecentPlace(places, buildGeocodedPlace({ id }), new Date()),
      []
    )
    .map(({ id }) => id);
}

it('moves a place that is used again to the front', () => {
  expect(getRecentIds(['a', 'b', 'a'])).toEqual(['a', 'b']);
});

it('keeps the ten most recent places', () => {
  expect(getRecentIds([...'abcdefghijkl'])).toEqual([...'lkjihgfedc']);
});
