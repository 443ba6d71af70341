import { useEffect } from 'react';
import {
  useController,
  useFormContext,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  type UseControllerReturn,
} from 'react-hook-form';

const shownFields = new Set<{ control: object; name: string }>();

export function isFieldShown(control: object, name: string): boolean {
  return [...shownFields].some((field) => field.control === control && field.name === name);
}

/** `useController` that also tells `useSave` that the field is on screen to show its own error. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  binding: UseControllerProps<Values, Name, Output>
): UseControllerReturn<Values, Name> {
  const surroundingForm = useFormContext();
  const { control = surroundingForm.control, name } = binding;
  useEffect(() => {
    const field = { control, name };
    shownFields.add(field);
    return () => void shownFields.delete(field);
  }, [control, name]);
  return useController(binding);
}
