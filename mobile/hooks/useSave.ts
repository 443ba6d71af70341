import type { FieldMessages } from '@landlord-tenant/domain';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { Failure } from '../services/failure';
import { showToast } from '../utils/toast';
import { useAction, type ActionOptions } from './useAction';
import { isFieldShown } from './useField';

interface SaveOptions<Output, Result> extends Omit<ActionOptions<Output, Result>, 'onFailure'> {
  /** Maps the server's path to the form's, if they differ by more than a leading part. */
  fieldFor?: (path: string) => string;
}

function messagesByPath(errors: object, path: string[] = []): FieldMessages {
  if ('message' in errors && typeof errors.message === 'string')
    return { [path.join('.')]: errors.message };
  return Object.assign(
    {},
    ...Object.entries(errors).map(([key, inner]) => inner && messagesByPath(inner, [...path, key]))
  );
}

/** Checks a form, sends its values, and puts each refused field's message beside that field. */
export function useSave<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  { onDone, fieldFor = (path) => path, ...options }: SaveOptions<Output, Result>
): { submit: () => Promise<void>; busy: boolean } {
  const isShown = (name: string): boolean => isFieldShown(form.control, name);

  /** `units.0.label` finds the field of that name, or else `label`. */
  function findField(path: string): FieldPath<Values> | undefined {
    return fieldFor(path)
      .split('.')
      .map((_, start, parts) => parts.slice(start).join('.') as FieldPath<Values>)
      .find(isShown);
  }

  function showBesideFields({ fields = {} }: Failure): boolean {
    const placed = Object.entries(fields).map(([path, message], index) => {
      const name = findField(path);
      if (name) form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
      return name;
    });
    return placed.length > 0 && placed.every(Boolean);
  }

  /** Without this, Save would seem to do nothing when no field on screen is at fault. */
  function showUnplaced(errors: object): void {
    const messages = messagesByPath(errors);
    const [message] = Object.values(messages);
    if (message && !Object.keys(messages).some(isShown)) showToast({ tone: 'danger', message });
  }

  const { run, busy } = useAction<Output, Result>({
    ...options,
    onFailure: showBesideFields,
    onDone(result, values) {
      form.reset(form.getValues());
      onDone?.(result, values);
    },
  });

  // Retry submits afresh, so that it sends what the form holds by then.
  const submit = (): Promise<void> =>
    form.handleSubmit((values) => run(values, submit), showUnplaced)();
  return { submit, busy };
}
