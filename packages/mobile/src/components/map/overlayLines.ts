import type { Bounds, OverlayRoad } from '../../domain/apiTypes';
import { clamp } from '../../domain/clamp';
import type { MapLine } from '../../services/mapView';
import type { Theme } from '../../theme/themes';

const MAX_LINE_COUNT = 290;
const FAIR_CASING_WIDTH = 3.2;
/** In a wider viewport the lines thin, so that a town's streets stay apart. */
const FULL_WIDTH_SPAN_DEG = 0.011;
const MIN_WIDTH_SCALE = 0.45;

export type OverlayBand = OverlayRoad['band'];

export const OVERLAY_STROKES: Record<
  OverlayBand,
  Pick<MapLine, 'width' | 'dashPattern'>
> = {
  good: { width: 4 },
  fair: { width: 2 },
  tight: { width: 2.8, dashPattern: [0, 4.5] },
  blocked: { width: 3.6, dashPattern: [1.2, 2] },
  unknown: { width: 2, dashPattern: [5, 4] },
};

const DRAWING_ORDER: OverlayBand[] = [
  'unknown',
  'tight',
  'blocked',
  'fair',
  'good',
];

/** `roads` come most important first. Casings are drawn only if all fit. */
export function buildOverlayLines(
  { roads, bounds }: { roads: OverlayRoad[]; bounds: Bounds },
  { mapColors }: Theme
): MapLine[] {
  const widthScale = clamp(
    FULL_WIDTH_SPAN_DEG / (bounds.east - bounds.west),
    MIN_WIDTH_SCALE,
    1
  );
  const shownRoads = roads.slice(0, MAX_LINE_COUNT);
  const buildBandLines = (band: OverlayBand): MapLine[] =>
    shownRoads
      .filter(road => road.band === band)
      .map(({ geometry }, index) => ({
        id: `${band}-${index}`,
        coordinates: geometry,
        color: mapColors[band].line,
        ...OVERLAY_STROKES[band],
        width: OVERLAY_STROKES[band].width * widthScale,
      }));
  const casings = buildBandLines('fair').map(line => ({
    ...line,
    id: `${line.id}-casing`,
    color: mapColors.fair.casing,
    width: FAIR_CASING_WIDTH * widthScale,
  }));
  const lines = DRAWING_ORDER.flatMap(buildBandLines);
  return casings.length + lines.length <= MAX_LINE_COUNT
    ? [...casings, ...lines]
    : lines;
}
