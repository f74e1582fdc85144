import { randomLcg } from 'd3-random';

import type { MapPalette } from './palettes';

export const LAND_PATTERN_ID = 'land';

const SIZE_PIXELS = 1024;
const GROVE_COUNT = 16;
const TREES_PER_GROVE = 34;
// Each grove is drawn again one tile away, so that the pattern has no seams.
const WRAP_OFFSETS = [-SIZE_PIXELS, 0, SIZE_PIXELS];

/** A decorative texture for open country. It does not represent map data. */
export function drawLandPattern(palette: MapPalette): ImageData {
  const canvas = new OffscreenCanvas(SIZE_PIXELS, SIZE_PIXELS);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = palette.land;
  context.fillRect(0, 0, SIZE_PIXELS, SIZE_PIXELS);

  const random = randomLcg(0.42);
  for (let groveIndex = 0; groveIndex < GROVE_COUNT; groveIndex++) {
    const [x, y, seed] = [
      random() * SIZE_PIXELS,
      random() * SIZE_PIXELS,
      random(),
    ];
    for (const offsetX of WRAP_OFFSETS) {
      for (const offsetY of WRAP_OFFSETS) {
        context.setTransform(1, 0, 0, 1, x + offsetX, y + offsetY);
        drawGrove(context, palette.green, randomLcg(seed));
      }
    }
  }
  return context.getImageData(0, 0, SIZE_PIXELS, SIZE_PIXELS);
}

function drawGrove(
  context: OffscreenCanvasRenderingContext2D,
  color: string,
  random: () => number
): void {
  const radius = 120 + random() * 140;
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, radius);
  gradient.addColorStop(0, `${color}80`);
  gradient.addColorStop(1, `${color}00`);
  context.fillStyle = gradient;
  context.fillRect(-radius, -radius, 2 * radius, 2 * radius);

  context.fillStyle = `${color}C0`;
  const getOffset = () => (random() - random()) * radius * 0.5;
  for (let treeIndex = 0; treeIndex < TREES_PER_GROVE; treeIndex++) {
    context.beginPath();
    context.arc(getOffset(), getOffset(), 2 + random() * 1.6, 0, 2 * Math.PI);
    context.fill();
  }
}
