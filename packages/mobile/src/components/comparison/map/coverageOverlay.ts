import type { Bounds, CoverageArea } from '../../../domain/apiTypes';
import type { MapArea } from '../../../services/mapView';
import type { Theme } from '../../../theme/themes';
import { estimateCalloutSize, type CalloutContent } from '../../map/Callout';
import { buildCalloutMarker } from '../../map/markers';
import type { SizedMarker } from './tripMarkers';

export function buildCoverageAreas(
  areas: CoverageArea[],
  { mapColors }: Theme
): MapArea[] {
  return areas
    .filter(area => area.hasData)
    .flatMap(({ name, outlines }) =>
      outlines.map((outline, index) => ({
        id: `${name}-${index}`,
        outline,
        fillColor: mapColors.coverageFill,
        strokeColor: mapColors.coverageOutline,
      }))
    );
}

/** One label, on the northernmost point of any outline inside `bounds`. */
export function buildCoverageLabels(
  areas: MapArea[],
  { west, south, east, north }: Bounds,
  label: string
): SizedMarker[] {
  const content: CalloutContent = {
    text: `<b>${label}</b>`,
    variant: 'accent',
  };
  return areas
    .flatMap(area => area.outline)
    .filter(
      ([lng, lat]) => lng > west && lng < east && lat > south && lat < north
    )
    .sort((a, b) => b[1] - a[1])
    .slice(0, 1)
    .map(coordinate => ({
      ...buildCalloutMarker({ coordinate, side: 'top' }, content),
      size: estimateCalloutSize(content),
    }));
}
