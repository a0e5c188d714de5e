import type { Unit } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` that is bound to a react-hook-form field and shows its error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          errorMessage={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}

/** Keeps the text as typed. Convert it with `createNumberInputSchema` in the form's schema. */
export function FormNumberField<Values extends FieldValues, Output>({
  unit,
  ...props
}: FormTextFieldProps<Values, Output> & { unit: Unit }): ReactNode {
  return (
    <FormTextField
      variant="headline"
      inputMode={unit.maxFractionDigits === 0 ? 'numeric' : 'decimal'}
      suffix={unit.symbol}
      selectTextOnFocus
      {...props}
    />
  );
}
