import { DIMENSIONS } from '../../src/domain/vehicles/vehicle';
import type { VehicleFormValues } from '../../src/domain/vehicles/vehicleForm';
import type { PreviewApp } from './PreviewApp';

export const FAMILY_VAN: VehicleFormValues = {
  name: 'Family van',
  widthMirrorsM: '2.3',
  heightM: '2.55',
  weightT: '3.1',
  turningCircleM: '13.2',
};

/** From Vehicle setup, fills in the form and presses Save. */
export async function submitCustomVehicle(
  { page, t }: PreviewApp,
  fields?: Partial<VehicleFormValues>
) {
  const values = { ...FAMILY_VAN, ...fields };
  await page.getByRole('button', { name: t('vehicles:source.custom') }).click();
  await page
    .getByRole('textbox', { name: t('vehicles:form.name') })
    .fill(values.name);
  for (const dimension of DIMENSIONS) {
    await page
      .getByRole('textbox', {
        name: t(`vehicles:dimension.${dimension}.label`),
      })
      .fill(values[dimension]);
  }
  await page.getByRole('button', { name: t('vehicles:form.save') }).click();
}
