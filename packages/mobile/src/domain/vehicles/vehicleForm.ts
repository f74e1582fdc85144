import { z } from 'zod';

import { countCodePoints } from '../codePoints';
import { parseDimension, type DimensionError } from './dimensionInput';
import type { Dimension, VehicleDetails } from './vehicle';

export const MAX_NAME_LENGTH = 40;

export type VehicleField = keyof VehicleDetails;
export type VehicleFormValues = Record<VehicleField, string>;

interface VehicleFormTexts {
  /** Replaces a blank name. */
  defaultName: string;
  nameTooLong: string;
  describeError: (dimension: Dimension, error: DimensionError) => string;
}

export function createVehicleFormSchema(
  texts: VehicleFormTexts
): z.ZodType<VehicleDetails, VehicleFormValues> {
  const createDimensionSchema = (dimension: Dimension) =>
    z.string().transform((text, context) => {
      const result = parseDimension(dimension, text);
      if ('value' in result) {
        return result.value;
      }
      context.addIssue(texts.describeError(dimension, result.error));
      return z.NEVER;
    });

  return z.object({
    name: z
      .string()
      .trim()
      .refine(
        name => countCodePoints(name) <= MAX_NAME_LENGTH,
        texts.nameTooLong
      )
      .transform(name => name || texts.defaultName),
    widthMirrorsM: createDimensionSchema('widthMirrorsM'),
    heightM: createDimensionSchema('heightM'),
    weightT: createDimensionSchema('weightT'),
    turningCircleM: createDimensionSchema('turningCircleM'),
  });
}
