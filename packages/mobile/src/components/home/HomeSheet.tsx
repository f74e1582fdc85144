import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Place } from '../../domain/place';
import type { EndpointName } from '../../domain/tripEndpoints';
import { useRecentPlaces } from '../../hooks/planning/useRecentPlaces';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ResumeTripCard } from '../guidance/ResumeTripCard';
import { FittedSheet } from '../map/FittedSheet';
import { EndpointButton, FieldButton } from '../search/SearchFields';
import { RecentPlaceList } from '../search/RecentPlaceList';
import { AppText } from '../ui/AppText';

const RECENT_PLACE_COUNT = 2;
const INITIAL_CONTENT_HEIGHT = 96;
const MAX_SCREEN_SHARE = 0.5;

interface HomeSheetProps {
  needsTypedOrigin: boolean;
  onSearch: (endpointName: EndpointName) => void;
  onSelectPlace: (place: Place) => void;
  onHeightChange: (height: number) => void;
}

export function HomeSheet({
  needsTypedOrigin,
  onSearch,
  onSelectPlace,
  onHeightChange,
}: HomeSheetProps): ReactElement {
  const { t } = useTranslation('planning');
  const { colors } = useTheme();
  const { recentPlaces } = useRecentPlaces();
  return (
    <FittedSheet
      collapsedContentHeight={sizes.searchBar}
      initialContentHeight={INITIAL_CONTENT_HEIGHT}
      maxHeight={useSafeAreaFrame().height * MAX_SCREEN_SHARE}
      contentStyle={styles.content}
      onHeightChange={onHeightChange}
    >
      {needsTypedOrigin ? (
        <>
          <EndpointButton name="origin" onPress={() => onSearch('origin')} />
          <EndpointButton
            name="destination"
            onPress={() => onSearch('destination')}
          />
        </>
      ) : (
        <FieldButton
          leading={
            <Search size={sizes.icon.medium} color={colors.textPrimary} />
          }
          text={t('whereTo')}
          onPress={() => onSearch('destination')}
        />
      )}
      <ResumeTripCard />
      {recentPlaces.length > 0 ? (
        <RecentPlaceList
          places={recentPlaces.slice(0, RECENT_PLACE_COUNT)}
          onSelect={onSelectPlace}
        />
      ) : (
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('hint')}
        </AppText>
      )}
    </FittedSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
