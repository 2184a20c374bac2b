import { zodResolver } from '@hookform/resolvers/zod';
import { errorFromIssue } from '@ospiva/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { errorText } from '@/i18n/errors';
import { ApiError } from '@/services/api/failure';

export interface SchemaForm<Typed extends FieldValues, Clean> {
  form: UseFormReturn<Typed, unknown, Clean>;
  submit(): void;
  /** Why the last save failed, unless the server blamed a field, which then shows it. */
  failure: Error | null;
  saving: boolean;
  saved: boolean;
  /** It holds entries that leaving would lose. */
  dirty: boolean;
}

/** A form that validates with one of the contract's schemas, and keeps its entries if saving fails. */
export function useSchemaForm<Typed extends FieldValues, Clean extends FieldValues, Result>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  save: (values: Clean) => Promise<Result>,
  onSaved?: (result: Result) => void,
): SchemaForm<Typed, Clean> {
  const [failure, setFailure] = useState<Error | null>(null);
  const [saved, setSaved] = useState<{ result: Result }>();
  const form = useForm<Typed, unknown, Clean>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => errorText(errorFromIssue(issue)) }),
  });

  const { isSubmitting: saving, isDirty } = form.formState;

  // In an effect, so that a guard against leaving has been lifted by the time it navigates.
  const finish = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => {
    if (saved) finish(saved.result);
  }, [saved]);

  const showFailure = (error: Error): void => {
    const problems = error instanceof ApiError ? error.info.fieldProblems : undefined;
    const atFields = Object.entries(problems ?? {})
      .map(([path, problem]) => ({ name: path.replace(/.*\./, '') as Path<Typed>, problem }))
      .filter(({ name }) => name in defaultValues);
    for (const { name, problem } of atFields) {
      form.setError(name, { message: errorText(problem) }, { shouldFocus: true });
    }
    if (atFields.length === 0) setFailure(error);
  };

  const submit = (): void => {
    if (saving) return;
    setFailure(null);
    setSaved(undefined);
    void form.handleSubmit((values) =>
      save(values).then((result) => setSaved({ result }), showFailure),
    )();
  };
  return { form, submit, failure, saving, saved: saved !== undefined, dirty: isDirty && !saved };
}
