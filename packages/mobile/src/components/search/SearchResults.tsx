import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../domain/place';
import type { PlaceSearch } from '../../hooks/planning/usePlaceSearch';
import { radii, sizes, spacing } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { PlaceRow } from './PlaceRow';

interface SearchResultsProps {
  search: PlaceSearch;
  query: string;
  showsIntro: boolean;
  onSelect: (place: Place) => void;
}

export function SearchResults({
  search: { status, places, retry },
  query,
  showsIntro,
  onSelect,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  if (places.length > 0) {
    return (
      <View role="group" aria-label={t('search.results')}>
        {places.map((place, index) => (
          <PlaceRow
            key={place.id}
            place={place}
            query={query}
            hasSeparator={index < places.length - 1}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
    );
  }
  switch (status) {
    case 'idle':
      return (
        showsIntro && (
          <EmptyState
            icon={Search}
            title={t('search.introTitle')}
            text={t('search.introText')}
          />
        )
      );
    case 'offline':
      return (
        <Notice
          tone="fair"
          icon={WifiOff}
          text={t('search.offline')}
          style={styles.notice}
        />
      );
    case 'searching':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('search.searching')}
          style={styles.skeletonRow}
        >
          <Skeleton
            width={sizes.iconDisc}
            height={sizes.iconDisc}
            radius={radii.round}
          />
          <View style={styles.skeletonText}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={11} />
          </View>
        </View>
      );
    case 'done':
      return (
        <EmptyState
          icon={SearchX}
          title={t('search.noMatches')}
          text={t('search.noMatchesText')}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={SearchX}
          title={t('search.noMatches')}
          text={t('search.failedText')}
          action={{
            label: t('common:tryAgain'),
            icon: RefreshCw,
            variant: 'secondaryAccent',
            onPress: retry,
          }}
        />
      );
  }
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.xxs },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  skeletonText: { flex: 1, gap: spacing.xs },
});
