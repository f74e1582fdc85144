import { getExtraMin } from '../routes/routeComparison';
import type { RouteOption } from '../routes/routeSelection';
import type { ScoredRoute } from '../routes/scoredRoute';

/** A smaller difference in tight length is not worth a sentence. */
const MIN_TIGHT_DIFFERENCE_M = 10;

/** What a route gains over Fastest. */
export type Benefit =
  | { kind: 'lessTight' | 'lessTightOrUnknown'; lengthM: number }
  | {
      kind: 'higherScore' | 'moreMainRoads';
      value: number;
      fastestValue: number;
    };

export type Verdict =
  | {
      kind:
        | 'excluded'
        | 'allUnknown'
        | 'fastestIsEasiest'
        | 'comfortIsFastest'
        | 'mainIsFastest'
        | 'comfortAroundLimit'
        | 'mainAroundLimit';
    }
  // For `fastestIsHarder`, the minutes and the benefit are those of Comfort.
  | { kind: 'detour' | 'fastestIsHarder'; extraMin: number; benefit: Benefit };

function getComfortBenefit(
  { score }: ScoredRoute,
  { score: fastestScore }: ScoredRoute
): Benefit {
  const lengthM = fastestScore.tightM - score.tightM;
  if (lengthM < MIN_TIGHT_DIFFERENCE_M) {
    return {
      kind: 'higherScore',
      value: score.score,
      fastestValue: fastestScore.score,
    };
  }
  const sparesUnknown = fastestScore.unknownLengthM > score.unknownLengthM;
  return { kind: sparesUnknown ? 'lessTightOrUnknown' : 'lessTight', lengthM };
}

function getMainRoadsBenefit(
  route: ScoredRoute,
  fastest: ScoredRoute
): Benefit {
  return {
    kind: 'moreMainRoads',
    value: Math.round(100 * route.candidate.majorRoadShare),
    fastestValue: Math.round(100 * fastest.candidate.majorRoadShare),
  };
}

function getFastestVerdict(options: RouteOption[]): Verdict {
  const [fastest, comfort] = options;
  if (comfort.sameAs === 'fastest') {
    return {
      kind: hasKnownRoad(fastest.route) ? 'fastestIsEasiest' : 'allUnknown',
    };
  }
  return {
    kind: 'fastestIsHarder',
    extraMin: getExtraMin(comfort, options),
    benefit: getComfortBenefit(comfort.route, fastest.route),
  };
}

function hasKnownRoad({ score }: ScoredRoute): boolean {
  return score.segments.some(segment => segment.known);
}

/** Says how `option` differs from Fastest, the first of `options`. */
export function getVerdict(
  option: RouteOption,
  options: RouteOption[]
): Verdict {
  const { kind, route, sameAs } = option;
  const fastest = options[0].route;
  if (route.score.excluded) {
    return { kind: 'excluded' };
  }
  if (kind === 'fastest') {
    return getFastestVerdict(options);
  }
  if (fastest.score.excluded) {
    return { kind: `${kind}AroundLimit` };
  }
  if (sameAs === 'fastest') {
    const isGuess = kind === 'comfort' && !hasKnownRoad(route);
    return { kind: isGuess ? 'allUnknown' : `${kind}IsFastest` };
  }
  const getBenefit =
    kind === 'comfort' ? getComfortBenefit : getMainRoadsBenefit;
  return {
    kind: 'detour',
    extraMin: getExtraMin(option, options),
    benefit: getBenefit(route, fastest),
  };
}
