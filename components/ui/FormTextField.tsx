import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Interpolation values for an error message that is a translation key. */
  errorValues?: Record<string, string | number>;
}

/** Binds a `TextField` to a string field of a form. An error message is a translation key or final text. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  errorValues,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { t, i18n } = useTranslation();
  const translateError = (message?: string): string | undefined =>
    message && i18n.exists(message) ? t(message, { replace: errorValues }) : message;

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={translateError(fieldState.error?.message)}
          {...props}
        />
      )}
    />
  );
}
