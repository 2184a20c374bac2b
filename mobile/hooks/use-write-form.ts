import { zodResolver } from '@hookform/resolvers/zod';
import { errorFromIssue } from '@ospiva/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { errorText } from '@/i18n/errors';
import { ApiError } from '@/services/api/failure';
import type { WriteState } from '@/store/use-write';

interface Options<Typed extends FieldValues, Clean, Reply> {
  schema: z.ZodType<Clean, Typed>;
  defaultValues: NoInfer<DefaultValues<Typed>>;
  write: WriteState & { key?: string; reply?: Reply };
  /** Hands the valid entries to `write.send`. */
  send(values: Clean): unknown;
  /** The server has what the form shows. Not called if the form was edited after it was sent. */
  onSaved?(reply: Reply): void;
}

export interface WriteForm<Typed extends FieldValues, Clean> {
  form: UseFormReturn<Typed, unknown, Clean>;
  submit(): void;
  /** For the form's WriteButton. An error that a field shows is left out. */
  state: WriteState;
  /** It holds entries that leaving would lose. */
  dirty: boolean;
}

function errorsAtFields(error: Error | undefined, fields: object): [string, string][] {
  const blamed = error instanceof ApiError ? error.info.fieldProblems : undefined;
  return Object.entries(blamed ?? {})
    .map(([path, info]): [string, string] => [path.replace(/.*\./, ''), errorText(info)])
    .filter(([name]) => name in fields);
}

/** A form that validates with one of the contract's schemas, and keeps its entries until saved. */
export function useWriteForm<Typed extends FieldValues, Clean extends FieldValues, Reply>({
  schema,
  defaultValues,
  write,
  send,
  onSaved,
}: Options<Typed, Clean, Reply>): WriteForm<Typed, Clean> {
  const form = useForm<Typed, unknown, Clean>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => errorText(errorFromIssue(issue)) }),
  });
  const entries = JSON.stringify(useWatch({ control: form.control }));

  // Entries are on their way only once the write has a new key: an unconfirmed one holds them back.
  const [submitted, setSubmitted] = useState<string>();
  const [sent, setSent] = useState({ key: write.key, entries });
  if (sent.key !== write.key) setSent({ key: write.key, entries: submitted ?? entries });

  const done = write.status === 'done' && submitted !== undefined;
  const saved = done && sent.entries === entries;

  // In an effect, so that a guard against leaving has been lifted by the time it navigates.
  const finish = useEffectEvent(() => saved && onSaved?.(write.reply as Reply));
  useEffect(() => {
    if (done) finish();
  }, [done, write.key]);

  const atFields = errorsAtFields(write.error, defaultValues);
  const showAtFields = useEffectEvent(() => {
    for (const [name, message] of atFields) {
      form.setError(name as Path<Typed>, { message }, { shouldFocus: true });
    }
  });
  useEffect(() => showAtFields(), [write.error]);

  const submit = form.handleSubmit((values) => {
    setSubmitted(entries);
    return send(values);
  });
  return {
    form,
    submit: () => void submit(),
    state: {
      ...write,
      error: atFields.length > 0 ? undefined : write.error,
      editedSince: done && !saved,
    },
    dirty: (form.formState.isDirty || done) && !saved,
  };
}
