import { startTransition, useRef, useState } from 'react';
import type * as z from 'zod';

type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;

/** Form state with zod validation per field. A submit is ignored while another is running. */
export function useForm<Values extends object>(getInitialValues: Values | (() => Values)) {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [fieldErrors, setFieldErrors] = useState<FieldErrors<Values>>({});
  const [submitError, setSubmitError] = useState<unknown>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State updates are batched, so two taps in one frame would both see `isSubmitting` as false.
  const isSubmittingRef = useRef(false);

  function setValue<Field extends keyof Values>(field: Field, value: Values[Field]): void {
    setValues((current) => ({ ...current, [field]: value }));
    setFieldErrors((current) => ({ ...current, [field]: undefined }));
    setSubmitError(undefined);
  }

  async function submitForm<Output>(
    schema: z.ZodType<Output>,
    action: (output: Output) => unknown,
  ): Promise<void> {
    if (isSubmittingRef.current) return;
    const result = schema.safeParse(values);
    if (!result.success) {
      const errors: FieldErrors<Values> = {};
      for (const { path, message } of result.error.issues) errors[path[0] as keyof Values] ??= message;
      setFieldErrors(errors);
      setSubmitError(undefined);
      return;
    }

    isSubmittingRef.current = true;
    // As a transition, this render does not delay an action that finishes at once and leaves the screen.
    startTransition(() => {
      setFieldErrors({});
      setSubmitError(undefined);
      setIsSubmitting(true);
    });
    try {
      await action(result.data);
    } catch (error) {
      setSubmitError(error);
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  /** Returns the props that connect a `TextField` to a string field. */
  function bindField(field: keyof Values) {
    return {
      value: String(values[field] ?? ''),
      error: fieldErrors[field],
      onChangeText: (text: string) => setValue(field, text as Values[keyof Values]),
    };
  }

  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  const firstFieldError = Object.values<string | undefined>(fieldErrors).find(Boolean);
  return {
    values,
    fieldErrors,
    firstFieldError,
    submitError,
    isSubmitting,
    isDirty,
    setValue,
    bindField,
    submitForm,
  };
}
