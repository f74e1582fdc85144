import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { ComparisonContent } from '../components/comparison/ComparisonContent';
import { ComparisonSheet } from '../components/comparison/ComparisonSheet';
import { ComparisonMap } from '../components/comparison/map/ComparisonMap';
import { PlanningProgress } from '../components/comparison/PlanningProgress';
import {
  TripHeader,
  useTripHeaderHeight,
} from '../components/comparison/TripHeader';
import { ExplanationSheet } from '../components/explanation/ExplanationSheet';
import { SampleDataBadge } from '../components/SampleDataBadge';
import { createPointPlace } from '../domain/place';
import type { RouteOption } from '../domain/routes/routeSelection';
import { CURRENT_LOCATION, type EndpointName } from '../domain/tripEndpoints';
import { useStartGuidance } from '../hooks/guidance/useStartGuidance';
import {
  useComparison,
  type Comparison,
} from '../hooks/planning/useComparison';
import { useTripPlan } from '../hooks/planning/useTripPlan';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../theme/metrics';

/** Clears the map's credits, just above the sheet. */
const PROGRESS_OFFSET = 76;

export function ComparisonScreen({
  navigation,
  route: { params: endpoints },
}: ScreenProps<'Comparison'>): ReactElement {
  const { t } = useTranslation('planning');
  const startGuidance = useStartGuidance();
  const [state, replan] = useTripPlan(endpoints);
  const [comparison, actions] = useComparison(
    state.status === 'planned' ? state.trip : null
  );
  const [sheetHeight, setSheetHeight] = useState(0);
  const screenHeight = useSafeAreaFrame().height;
  const headerTop = Math.max(useSafeAreaInsets().top + 2, spacing.md);
  const [headerHeight, setHeaderHeight] = useState(0);
  const headerBottom =
    headerTop + Math.max(headerHeight, useTripHeaderHeight());
  const { origin, destination } = endpoints;

  function editEndpoint(endpointName: EndpointName): void {
    navigation.navigate('Search', { endpointName, endpoints });
  }

  function startRoute(
    { trip, options }: Comparison,
    { kind, route }: RouteOption
  ): void {
    const fastestScore = options[0].route.score;
    startGuidance({
      route,
      routeKind: kind,
      arrivalPoint: trip.plan.arrivalPoint,
      destination:
        destination === CURRENT_LOCATION
          ? createPointPlace(trip.query.destination, t('myLocation'))
          : destination,
      fastestTightM: fastestScore.excluded ? null : fastestScore.tightM,
    });
  }

  return (
    <View style={styles.screen}>
      <ComparisonMap
        endpoints={endpoints}
        comparison={comparison}
        top={comparison?.isExplaining ? headerTop - spacing.md : headerBottom}
        bottom={sheetHeight}
        onSelect={actions.selectRoute}
      />
      {comparison?.isExplaining ? (
        <ExplanationSheet
          comparison={comparison}
          onShowStretch={actions.focusMap}
          onHeightChange={setSheetHeight}
          onClose={actions.closeExplanation}
        />
      ) : (
        <>
          <View
            style={[styles.overlay, { top: headerTop }]}
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            <TripHeader
              endpoints={endpoints}
              onBack={() => navigation.goBack()}
              onEdit={editEndpoint}
              onSwap={() =>
                navigation.setParams({
                  origin: destination,
                  destination: origin,
                })
              }
            />
            <SampleDataBadge />
          </View>
          {(state.status === 'locating' || state.status === 'planning') && (
            <View
              style={[
                styles.overlay,
                { bottom: sheetHeight + PROGRESS_OFFSET },
              ]}
            >
              <PlanningProgress status={state.status} />
            </View>
          )}
          <ComparisonSheet
            maxHeight={screenHeight - headerBottom - spacing.sm}
            onHeightChange={setSheetHeight}
          >
            <ComparisonContent
              state={state}
              comparison={comparison}
              actions={actions}
              onStart={startRoute}
              onEdit={editEndpoint}
              onReplan={replan}
            />
          </ComparisonSheet>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
});
