import type { LngLat } from '../../domain/apiTypes';
import { getBandRuns } from '../../domain/map/bandRuns';
import type { ScoredRoute } from '../../domain/routes/scoredRoute';
import type { ScoreBand } from '../../domain/scoreBand';
import type { MapLine } from '../../services/mapView';
import { mixColors } from '../../theme/mixColors';
import type { Theme } from '../../theme/themes';

// A run takes up to three polylines, each a native view. These run counts keep
// a guidance map, or one selected and two alternative routes, under 300.
const VARIANTS = {
  selected: { width: 6.5, casingWidth: 9, haloWidth: 12.5, maxRunCount: 48 },
  alternative: { width: 3.6, casingWidth: 5, haloWidth: 7, maxRunCount: 24 },
  guidance: { width: 13, casingWidth: 16, haloWidth: 20, maxRunCount: 96 },
};
const ALTERNATIVE_FADE = { light: 0.42, dark: 0.3 };
const HIGHLIGHT_WIDTH = 26;

export type RouteLineVariant = keyof typeof VARIANTS;

type Stroke = Omit<MapLine, 'id' | 'coordinates'>;

interface Run {
  band: ScoreBand | 'inactive';
  coordinates: LngLat[];
}

/** Returns the strokes of one run, from the bottom layer up. */
function getStrokes(
  band: Run['band'],
  variant: RouteLineVariant,
  { mapColors, isDark }: Theme
): Stroke[] {
  const { width, casingWidth } = VARIANTS[variant];
  const fadeShare =
    variant === 'alternative' && band !== 'inactive'
      ? ALTERNATIVE_FADE[isDark ? 'dark' : 'light']
      : 0;

  const casing = {
    color: mixColors(mapColors[band].casing, mapColors.halo, fadeShare / 2),
    width: casingWidth,
  };
  const line = {
    color: mixColors(mapColors[band].line, mapColors.halo, fadeShare),
    width,
  };
  switch (band) {
    case 'fair':
      return [casing, line, { color: casing.color, width: width * 0.18 }];
    case 'tight':
      return [
        casing,
        line,
        {
          color: mapColors.tightDots,
          width: width * 0.45,
          dashPattern: [0, width],
        },
      ];
    case 'unknown':
      return [
        {
          color: mapColors.unknown.line,
          width,
          dashPattern: [width * 1.5, width * 0.8],
        },
      ];
    default:
      return [casing, line];
  }
}

function buildLayeredLines(
  id: string,
  geometry: LngLat[],
  runs: Run[],
  variant: RouteLineVariant,
  theme: Theme
): MapLine[] {
  const halo = {
    color: theme.mapColors.halo,
    width: VARIANTS[variant].haloWidth,
  };
  // Every casing lies under every line, so that no casing cuts across a join.
  const layers: MapLine[][] = [[], [], []];
  runs.forEach(({ band, coordinates }, runIndex) => {
    getStrokes(band, variant, theme).forEach((stroke, layerIndex) => {
      const lineId = `${id}-${runIndex}-${layerIndex}`;
      layers[layerIndex].push({ id: lineId, coordinates, ...stroke });
    });
  });
  return [
    { id: `${id}-halo`, coordinates: geometry, ...halo },
    ...layers.flat(),
  ];
}

/** The solid grey line of an excluded or previous route. */
export function buildInactiveLines(
  id: string,
  geometry: LngLat[],
  variant: RouteLineVariant,
  theme: Theme
): MapLine[] {
  const run: Run = { band: 'inactive', coordinates: geometry };
  return buildLayeredLines(id, geometry, [run], variant, theme);
}

export function buildRouteLines(
  { candidate: { id, geometry }, score }: ScoredRoute,
  variant: RouteLineVariant,
  theme: Theme
): MapLine[] {
  if (score.excluded) {
    return buildInactiveLines(id, geometry, variant, theme);
  }
  const runs = getBandRuns(score.segments, VARIANTS[variant].maxRunCount).map(
    ({ band, fromIdx, toIdx }) => ({
      band,
      coordinates: geometry.slice(fromIdx, toIdx + 1),
    })
  );
  return buildLayeredLines(id, geometry, runs, variant, theme);
}

export function buildWalkLine(
  coordinates: LngLat[],
  { colors }: Theme
): MapLine {
  return {
    id: 'walk',
    coordinates,
    color: colors.primaryText,
    width: 5.4,
    dashPattern: [0, 9],
  };
}

/** A translucent band, drawn under a stretch of a route to mark it. */
export function buildHighlightLine(
  coordinates: LngLat[],
  { mapColors }: Theme
): MapLine {
  return {
    id: 'highlight',
    coordinates,
    color: mapColors.highlight,
    width: HIGHLIGHT_WIDTH,
  };
}
