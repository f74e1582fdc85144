import { useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import type { Dimension, VehicleDetails } from '../domain/vehicles/vehicle';
import {
  createVehicleFormSchema,
  MAX_NAME_LENGTH,
  type VehicleFormValues,
} from '../domain/vehicles/vehicleForm';
import { useDimensionTexts } from './useDimensionTexts';
import { useFormatters } from './useFormatters';

export type VehicleForm = FormikProps<VehicleFormValues>;

/** The form starts blank when `vehicle` is undefined. */
export function useVehicleForm(
  vehicle: VehicleDetails | undefined,
  onSave: (details: VehicleDetails) => void
): VehicleForm {
  const { t } = useTranslation('vehicles');
  const { formatExactNumber } = useFormatters();
  const { describeError } = useDimensionTexts();
  const schema = createVehicleFormSchema({
    defaultName: t('form.defaultName'),
    nameTooLong: t('form.nameTooLong', { max: MAX_NAME_LENGTH }),
    describeError,
  });

  function getInitialText(dimension: Dimension): string {
    return vehicle ? formatExactNumber(vehicle[dimension]) : '';
  }

  function validateValues(
    values: VehicleFormValues
  ): FormikErrors<VehicleFormValues> {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return Object.fromEntries(
      issues.map(({ path, message }) => [path[0], message])
    );
  }

  return useFormik<VehicleFormValues>({
    initialValues: {
      name: vehicle?.name ?? '',
      widthMirrorsM: getInitialText('widthMirrorsM'),
      heightM: getInitialText('heightM'),
      weightT: getInitialText('weightT'),
      turningCircleM: getInitialText('turningCircleM'),
    },
    validate: validateValues,
    onSubmit: values => onSave(schema.parse(values)),
  });
}
