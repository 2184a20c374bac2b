import {
  createContext,
  use,
  useId,
  type InputHTMLAttributes,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { ApiError } from '../../errors';
import { errorText } from '../error-text';
import { hrefHere } from '../links';
import { useVisit } from '../page';

interface Refused {
  refusal: ApiError;
  typed: Record<string, unknown>;
}

/** Set inside the form that has just been refused. */
const RefusedForm = createContext<Refused | undefined>(undefined);

interface FormProps {
  /** Its handler, among the page's `forms`. */
  name: string;
  /** What it acts on, where a page has several forms of one name. */
  subject?: string;
  hidden?: Record<string, string>;
  submit: string;
  look?: 'ticket' | 'solid' | 'destructive' | 'outline';
  children?: ReactNode;
}

function useRefused({ name, subject }: FormProps): Refused | undefined {
  const { refusal, request } = useVisit();
  if (!refusal || request.body.form !== name || request.body.subject !== subject) return undefined;
  return { refusal, typed: request.body };
}

export function Form(props: FormProps): ReactElement {
  const { name, subject, hidden, submit, look = 'solid', children } = props;
  return (
    // With no action, the address would keep its #fragment and scroll past the answer.
    <form method="post" action={hrefHere(useVisit())}>
      {Object.entries({ form: name, subject, ...hidden }).map(
        ([key, value]) => value && <input key={key} type="hidden" name={key} value={value} />,
      )}
      <RefusedForm value={useRefused(props)}>{children}</RefusedForm>
      <button className={`button ${look}`}>{submit}</button>
    </form>
  );
}

/** A button that first says what it will do, and offers the form that does it. */
export function ConfirmedForm({
  label,
  consequence,
  children,
  ...form
}: FormProps & { label: string; consequence: string }): ReactElement {
  return (
    <details className="action" open={useRefused(form) !== undefined}>
      <summary className={form.look === 'destructive' ? 'button danger' : 'button'}>
        {label}
      </summary>
      <Form {...form}>
        <p>{consequence}</p>
        {children}
      </Form>
    </details>
  );
}

interface FieldProps extends InputHTMLAttributes<HTMLElement> {
  name: string;
  label: string;
  hint?: string;
  initial?: string | null;
  /** Makes it a text area. */
  rows?: number;
  /** Makes it a list to choose from. */
  options?: [value: string, label: string][];
}

export function Field({ label, hint, initial, rows, options, ...input }: FieldProps): ReactElement {
  const { t } = useVisit();
  const id = useId();
  const refused = use(RefusedForm);
  const error = refused?.refusal.fieldErrors.find(({ field }) => field === input.name);
  const note = error ? errorText(t, error) : hint;
  const control = {
    id,
    defaultValue: String((refused ? refused.typed[input.name] : initial) ?? ''),
    autoFocus: error && true,
    'aria-invalid': error && true,
    'aria-describedby': note && `${id}note`,
    ...input,
  };
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {options && (
        <select {...control}>
          {options.map(([value, name]) => (
            <option key={value} value={value}>
              {name}
            </option>
          ))}
        </select>
      )}
      {!options && (rows ? <textarea rows={rows} {...control} /> : <input {...control} />)}
      {note && (
        <small id={`${id}note`} className={error && 'danger'}>
          {note}
        </small>
      )}
    </div>
  );
}

/** Not `type="email"`, under which browsers refuse some addresses that are deliverable. */
export function EmailField(props: FieldProps): ReactElement {
  return <Field inputMode="email" autoCapitalize="none" spellCheck={false} {...props} />;
}

interface CheckboxProps {
  name: string;
  label: string;
  initial?: boolean;
}

export function Checkbox({ name, label, initial }: CheckboxProps): ReactElement {
  const refused = use(RefusedForm);
  const checked = refused ? name in refused.typed : initial;
  return (
    <label className="check">
      <input type="checkbox" name={name} defaultChecked={checked} />
      {label}
    </label>
  );
}

/** At the top of the page, because the form that was refused may no longer be on it. */
export function RefusalNotice(): ReactNode {
  const { refusal, t } = useVisit();
  if (!refusal) return null;
  return (
    <p role="alert" className="notice danger">
      {refusal.fieldErrors.length > 0 ? t('site.checkFields') : errorText(t, refusal)}
    </p>
  );
}
