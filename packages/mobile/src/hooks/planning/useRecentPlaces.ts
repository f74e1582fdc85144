import {
  addRecentPlace,
  type Place,
  type RecentPlace,
} from '../../domain/place';
import { recentPlacesRecord } from '../../services/storage/recentPlacesRecord';
import { useStoredState } from '../useStoredState';

interface RecentPlacesState {
  recentPlaces: RecentPlace[];
  addPlace: (place: Place) => void;
  removePlace: (place: Place) => void;
}

export function useRecentPlaces(): RecentPlacesState {
  const [recentPlaces, update] = useStoredState(recentPlacesRecord);
  return {
    recentPlaces,
    addPlace: place =>
      update(places => addRecentPlace(places, place, new Date())),
    removePlace: place =>
      update(places => places.filter(({ id }) => id !== place.id)),
  };
}
