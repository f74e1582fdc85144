import type { ReactElement } from 'react';

import type { RouteOption } from '../../domain/routes/routeSelection';
import type { EndpointName } from '../../domain/tripEndpoints';
import type {
  Comparison,
  ComparisonActions,
} from '../../hooks/planning/useComparison';
import type { TripPlanState } from '../../hooks/planning/useTripPlan';
import { CardRow } from './CardRow';
import { PlanningProblem } from './PlanningProblem';
import { PlanNotices } from './PlanNotices';
import { RouteCard } from './RouteCard';
import { SkeletonCards } from './SkeletonCards';

interface ComparisonContentProps {
  state: TripPlanState;
  comparison: Comparison | null;
  actions: ComparisonActions;
  onStart: (comparison: Comparison, option: RouteOption) => void;
  onEdit: (name: EndpointName) => void;
  onReplan: () => void;
}

export function ComparisonContent({
  state,
  comparison,
  actions,
  onStart,
  onEdit,
  onReplan,
}: ComparisonContentProps): ReactElement {
  if (state.status === 'failed') {
    return (
      <PlanningProblem
        problem={state.failure}
        onEdit={onEdit}
        onReplan={onReplan}
      />
    );
  }
  if (state.status !== 'planned') {
    return <SkeletonCards />;
  }
  if (!comparison) {
    const { noRouteReason, blockingRestriction } = state.trip.plan;
    return (
      <PlanningProblem
        problem={noRouteReason ?? 'not_connected'}
        restriction={blockingRestriction}
        onEdit={onEdit}
        onReplan={onReplan}
      />
    );
  }
  const { trip, options, selected, focus } = comparison;
  return (
    <>
      <PlanNotices
        trip={trip}
        route={selected.route}
        onReplan={onReplan}
        onShowWalk={() =>
          actions.focusMap(focus === 'walk' ? 'routes' : 'walk')
        }
      />
      <CardRow>
        {options.map(option => (
          <RouteCard
            key={option.kind}
            option={option}
            options={options}
            isSelected={option === selected}
            onSelect={() => actions.selectRoute(option.kind)}
            onExplain={() => actions.explainRoute(option)}
            onStart={() => onStart(comparison, option)}
          />
        ))}
      </CardRow>
    </>
  );
}
