import { useMemo, useState } from 'react';

import type { RouteKind } from '../../domain/apiTypes';
import {
  selectRouteOptions,
  type RouteOption,
} from '../../domain/routes/routeSelection';
import type { RoadStretch } from '../../domain/routes/segmentGroups';
import type { PlannedTrip } from '../../services/tripPlanning';

/** What the map shows: every route, the walk, or a stretch of one route. */
export type MapFocus = 'routes' | 'walk' | RoadStretch;

export interface Comparison {
  trip: PlannedTrip;
  options: RouteOption[];
  /** The option being explained or, without one, the selected card's. */
  selected: RouteOption;
  isExplaining: boolean;
  focus: MapFocus;
}

export interface ComparisonActions {
  selectRoute: (kind: RouteKind) => void;
  explainRoute: (option: RouteOption) => void;
  closeExplanation: () => void;
  focusMap: (focus: MapFocus) => void;
}

/** The comparison is null until `trip` holds a route. */
export function useComparison(
  trip: PlannedTrip | null
): [Comparison | null, ComparisonActions] {
  const [selectedKind, setSelectedKind] = useState<RouteKind>('comfort');
  const [explainedKind, setExplainedKind] = useState<RouteKind | null>(null);
  // A stretch holds geometry indices, so it is valid for one trip only.
  const [focusState, setFocusState] = useState<{
    trip: PlannedTrip | null;
    focus: MapFocus;
  } | null>(null);
  const focus = focusState?.trip === trip ? focusState.focus : 'routes';

  const options = useMemo(
    () =>
      trip
        ? selectRouteOptions(
            trip.plan.routes,
            trip.query.preferences.maxExtraMin
          )
        : [],
    [trip]
  );

  const comparison = useMemo(() => {
    const selected = options.find(
      ({ kind }) => kind === (explainedKind ?? selectedKind)
    );
    const isExplaining = explainedKind !== null;
    return trip && selected
      ? { trip, options, selected, isExplaining, focus }
      : null;
  }, [trip, options, selectedKind, explainedKind, focus]);

  const actions = useMemo<ComparisonActions>(
    () => ({
      selectRoute(kind) {
        setSelectedKind(kind);
        setFocusState(null);
      },
      explainRoute({ kind, route }) {
        setSelectedKind(current => (route.score.excluded ? current : kind));
        setExplainedKind(kind);
        setFocusState(null);
      },
      closeExplanation() {
        setExplainedKind(null);
        setFocusState(null);
      },
      focusMap: nextFocus => setFocusState({ trip, focus: nextFocus }),
    }),
    [trip]
  );

  return [comparison, actions];
}
