import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { Field, type FieldProps } from './field';

interface FormFieldProps<Typed extends FieldValues, Clean> extends FieldProps {
  form: UseFormReturn<Typed, unknown, Clean>;
  name: Path<Typed>;
  /** The field that the keyboard's Next key moves to. */
  next?: Path<Typed>;
}

export function FormField<Typed extends FieldValues, Clean>({
  form,
  name,
  next,
  ...props
}: FormFieldProps<Typed, Clean>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(next && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(next),
      })}
      {...props}
    />
  );
}
