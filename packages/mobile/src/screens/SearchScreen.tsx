import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentPlaceList } from '../components/search/RecentPlaceList';
import { SearchHeader } from '../components/search/SearchHeader';
import { SearchResults } from '../components/search/SearchResults';
import { IconDisc } from '../components/ui/IconDisc';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { useLocation } from '../context/LocationContext';
import {
  CURRENT_LOCATION,
  getBiasLocation,
  type EndpointName,
  type TripEndpoint,
  type TripEndpoints,
} from '../domain/tripEndpoints';
import { usePlaceSearch } from '../hooks/planning/usePlaceSearch';
import { useRecentPlaces } from '../hooks/planning/useRecentPlaces';
import { useBottomPadding } from '../hooks/useBottomPadding';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../theme/metrics';

const SNAP_POINTS = ['100%'];

export function SearchScreen({
  navigation,
  route: { params },
}: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('planning');
  const { fix, error } = useLocation();
  const { recentPlaces, addPlace, removePlace } = useRecentPlaces();
  const [chosenEndpoints, setChosenEndpoints] = useState(params.endpoints);
  const [activeName, setActiveName] = useState(params.endpointName);
  const [query, setQuery] = useState('');
  const endpoints: Partial<TripEndpoints> = {
    ...(!error && { origin: CURRENT_LOCATION }),
    ...chosenEndpoints,
  };
  const search = usePlaceSearch(
    query,
    getBiasLocation(endpoints, activeName, fix) ?? params.mapCenter ?? null
  );
  const paddingBottom = useBottomPadding();

  function activateField(name: EndpointName): void {
    setActiveName(name);
    setQuery('');
  }

  function selectEndpoint(endpoint: TripEndpoint): void {
    if (endpoint !== CURRENT_LOCATION) {
      addPlace(endpoint);
    }
    const nextEndpoints = { ...endpoints, [activeName]: endpoint };
    const { origin, destination } = nextEndpoints;
    if (origin && destination) {
      navigation.popTo('Comparison', { origin, destination });
    } else {
      setChosenEndpoints(nextEndpoints);
      activateField(origin ? 'destination' : 'origin');
    }
  }

  function selectFirstMatch(): void {
    if (search.status === 'done' && search.places.length > 0) {
      selectEndpoint(search.places[0]);
    }
  }

  return (
    <Sheet
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      keyboardBehavior="extend"
      onClose={() => navigation.goBack()}
    >
      <SearchHeader
        endpoints={endpoints}
        activeName={activeName}
        showsOrigin={
          error !== null ||
          chosenEndpoints !== undefined ||
          activeName === 'origin'
        }
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectFirstMatch}
        onActivate={activateField}
        onCancel={() => navigation.goBack()}
      />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      >
        {activeName === 'origin' && !error && query === '' && (
          <ListRow
            title={t('myLocation')}
            leading={<IconDisc icon={Navigation} tone="primary" />}
            isInset={false}
            onPress={() => selectEndpoint(CURRENT_LOCATION)}
          />
        )}
        <SearchResults
          search={search}
          query={query}
          showsIntro={recentPlaces.length === 0}
          onSelect={selectEndpoint}
        />
        {recentPlaces.length > 0 && (
          <RecentPlaceList
            places={recentPlaces}
            onSelect={selectEndpoint}
            onRemove={removePlace}
          />
        )}
      </BottomSheetScrollView>
    </Sheet>
  );
}
