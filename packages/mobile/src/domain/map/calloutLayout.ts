import type { Bounds, LngLat } from '../apiTypes';
import { getCenter, getOffsetM, getPointAt, measureLine } from '../geo';

const SAMPLE_COUNT = 40;
/** More points than this add no visible detail to a route that fits a screen. */
const MAX_MEASURED_POINT_COUNT = 1000;
/** Beyond this distance from other routes, a callout is unambiguous. */
const CLEAR_DISTANCE = 24;
const COVERED_SAMPLE_COST = 16;
const AMBIGUITY_COST = 4;

export type CalloutSide = 'left' | 'right' | 'top' | 'bottom';

/** The point of a callout that touches its route, each axis in [0, 1]. */
export const CALLOUT_ANCHORS: Record<CalloutSide, Point> = {
  left: { x: 1, y: 0.5 },
  right: { x: 0, y: 0.5 },
  top: { x: 0.5, y: 1 },
  bottom: { x: 0.5, y: 0 },
};
const SIDES = Object.keys(CALLOUT_ANCHORS) as CalloutSide[];

// Screen geometry is in points, from the top left of the viewport.
interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

type Rectangle = Point & Size;

export interface CalloutPosition {
  coordinate: LngLat;
  side: CalloutSide;
}

export interface CalloutScene {
  routes: { geometry: LngLat[]; calloutSize: Size }[];
  /** Markers that no callout may cover. */
  obstacles: { coordinate: LngLat; anchor: Point; size: Size }[];
  /** The camera fits `bounds` into the viewport, less `margin`. */
  bounds: Bounds;
  viewportSize: Size;
  margin: Record<CalloutSide, number>;
}

function createProjection({
  bounds,
  viewportSize,
  margin,
}: CalloutScene): (coordinate: LngLat) => Point {
  const width = viewportSize.width - margin.left - margin.right;
  const height = viewportSize.height - margin.top - margin.bottom;
  const center = getCenter(bounds);
  const [halfWidthM, halfHeightM] = getOffsetM(center, [
    bounds.east,
    bounds.north,
  ]);
  const pointsPerMetre = Math.min(
    width / Math.max(1, 2 * halfWidthM),
    height / Math.max(1, 2 * halfHeightM)
  );
  return (coordinate: LngLat): Point => {
    const [eastM, northM] = getOffsetM(center, coordinate);
    return {
      x: margin.left + width / 2 + eastM * pointsPerMetre,
      y: margin.top + height / 2 - northM * pointsPerMetre,
    };
  };
}

function sampleLine(geometry: LngLat[]): LngLat[] {
  const stride = Math.ceil(geometry.length / MAX_MEASURED_POINT_COUNT);
  const line = measureLine(geometry.filter((_, index) => index % stride === 0));
  return Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    getPointAt(line, (line.lengthM * (index + 0.5)) / SAMPLE_COUNT)
  );
}

function getRectangle(point: Point, anchor: Point, size: Size): Rectangle {
  const { width, height } = size;
  return {
    x: point.x - anchor.x * width,
    y: point.y - anchor.y * height,
    width,
    height,
  };
}

function getOverlapArea(a: Rectangle, b: Rectangle): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

function getHiddenArea(
  box: Rectangle,
  viewport: Rectangle,
  occupiedBoxes: Rectangle[]
): number {
  return occupiedBoxes.reduce(
    (area, occupiedBox) => area + getOverlapArea(box, occupiedBox),
    box.width * box.height - getOverlapArea(box, viewport)
  );
}

function countCoveredPoints(box: Rectangle, points: Point[]): number {
  return points.filter(
    ({ x, y }) =>
      x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height
  ).length;
}

function getAmbiguity(point: Point, otherRoutePoints: Point[]): number {
  const squaredDistance = otherRoutePoints.reduce(
    (minimum, { x, y }) =>
      Math.min(minimum, (x - point.x) ** 2 + (y - point.y) ** 2),
    CLEAR_DISTANCE ** 2
  );
  return CLEAR_DISTANCE - Math.sqrt(squaredDistance);
}

/**
 * Positions one callout per route, in order: on screen, clear of markers, lines
 * and earlier callouts, and on a stretch that no other route shares.
 */
export function layOutCallouts(scene: CalloutScene): CalloutPosition[] {
  const project = createProjection(scene);
  const samplesByRoute = scene.routes.map(route => sampleLine(route.geometry));
  const pointsByRoute = samplesByRoute.map(samples => samples.map(project));
  const allPoints = pointsByRoute.flat();
  const viewport = { x: 0, y: 0, ...scene.viewportSize };
  const occupiedBoxes = scene.obstacles.map(({ coordinate, anchor, size }) =>
    getRectangle(project(coordinate), anchor, size)
  );

  return scene.routes.map(({ calloutSize }, routeIndex) => {
    const points = pointsByRoute[routeIndex];
    const otherPoints = pointsByRoute.filter(other => other !== points).flat();
    const choices = points.flatMap((point, index) => {
      const offCenterCost = Math.abs(index / SAMPLE_COUNT - 0.5);
      const pointCost =
        AMBIGUITY_COST * getAmbiguity(point, otherPoints) + offCenterCost;
      return SIDES.map(side => {
        const box = getRectangle(point, CALLOUT_ANCHORS[side], calloutSize);
        const cost =
          pointCost +
          getHiddenArea(box, viewport, occupiedBoxes) +
          COVERED_SAMPLE_COST * countCoveredPoints(box, allPoints);
        return { index, side, box, cost };
      });
    });
    const { index, side, box } = choices.sort((a, b) => a.cost - b.cost)[0];
    occupiedBoxes.push(box);
    return { coordinate: samplesByRoute[routeIndex][index], side };
  });
}
