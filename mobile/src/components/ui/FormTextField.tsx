import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** A `TextField` bound to the field `name` of the enclosing react-hook-form `FormProvider`. */
export function FormTextField({ name, onBlur, ...fieldProps }: TextFieldProps & { name: string }) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={(event) => {
        onBlur?.(event);
        markTouched();
      }}
    />
  );
}
