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

/** It holds geometry indices, so it is valid for one trip only. */
interface TripView {
  trip: PlannedTrip | null;
  explainedKind: RouteKind | null;
  focus: MapFocus;
}

const OVERVIEW: TripView = { trip: null, explainedKind: null, focus: 'routes' };

/** The comparison is null until `trip` holds a route. */
export function useComparison(
  trip: PlannedTrip | null
): [Comparison | null, ComparisonActions] {
  const [selectedKind, setSelectedKind] = useState<RouteKind>('comfort');
  const [view, setView] = useState(OVERVIEW);
  const { explainedKind, focus } = view.trip === trip ? view : OVERVIEW;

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
        setView(OVERVIEW);
      },
      explainRoute({ kind, route }) {
        setSelectedKind(current => (route.score.excluded ? current : kind));
        setView({ trip, explainedKind: kind, focus: 'routes' });
      },
      closeExplanation: () => setView(OVERVIEW),
      focusMap: nextFocus => setView({ trip, explainedKind, focus: nextFocus }),
    }),
    [trip, explainedKind]
  );

  return [comparison, actions];
}
