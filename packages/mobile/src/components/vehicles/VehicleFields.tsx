import {
  createRef,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { DIMENSION_RANGES, DIMENSIONS } from '../../domain/vehicles/vehicle';
import type { VehicleField } from '../../domain/vehicles/vehicleForm';
import { useDimensionTexts } from '../../hooks/useDimensionTexts';
import type { VehicleForm } from '../../hooks/useVehicleForm';
import { spacing } from '../../theme/metrics';
import { ListGroup } from '../ui/ListGroup';
import { FormRow, type FormRowProps } from './FormRow';
import { MeasurementDiagram } from './MeasurementDiagram';

const FIELDS: VehicleField[] = ['name', ...DIMENSIONS];

interface VehicleFieldsProps {
  form: VehicleForm;
  footer?: string;
}

export function VehicleFields({
  form,
  footer,
}: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation('vehicles');
  const { describeRange } = useDimensionTexts();
  const getRowProps = useRowProps(form);

  return (
    <View style={styles.fields}>
      <ListGroup>
        <MeasurementDiagram
          invalidDimensions={DIMENSIONS.filter(dimension =>
            getVisibleError(form, dimension)
          )}
        />
      </ListGroup>
      <ListGroup>
        <FormRow
          label={t('form.name')}
          placeholder={t('form.defaultName')}
          autoCorrect={false}
          {...getRowProps('name')}
        />
      </ListGroup>
      <ListGroup title={t('form.dimensions')} footer={footer}>
        {DIMENSIONS.map((dimension, index) => (
          <FormRow
            key={dimension}
            label={t(`dimension.${dimension}.label`)}
            hint={describeRange(dimension)}
            unit={DIMENSION_RANGES[dimension].unit}
            inputMode="decimal"
            hasSeparator={index < DIMENSIONS.length - 1}
            {...getRowProps(dimension)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

function getVisibleError(
  form: VehicleForm,
  field: VehicleField
): string | undefined {
  return form.touched[field] ? form.errors[field] : undefined;
}

/** Binds rows to `form`. A refused save focuses the first invalid field. */
function useRowProps(
  form: VehicleForm
): (field: VehicleField) => Partial<FormRowProps> {
  const [inputRefs] = useState(() => FIELDS.map(() => createRef<TextInput>()));
  const focusInput = (index: number) => inputRefs[index]?.current?.focus();
  const focusInvalidInput = useEffectEvent(() =>
    focusInput(FIELDS.findIndex(field => form.errors[field]))
  );

  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) {
      focusInvalidInput();
    }
  }, [form.submitCount, form.isSubmitting]);

  return field => {
    const index = FIELDS.indexOf(field);
    const isLast = index === FIELDS.length - 1;
    return {
      ref: inputRefs[index],
      value: form.values[field],
      error: getVisibleError(form, field),
      enterKeyHint: isLast ? 'done' : 'next',
      submitBehavior: isLast ? 'blurAndSubmit' : 'submit',
      onChangeText: text => void form.setFieldValue(field, text),
      // Passing through a blank field is not yet an error.
      onBlur: () => form.values[field] && void form.setFieldTouched(field),
      onSubmitEditing: () => focusInput(index + 1),
    };
  };
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
