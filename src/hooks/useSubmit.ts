import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { placeFailure, type FieldsByRefusal } from './placeFailure';
import { useShowFailure } from './useShowFailure';

/**
 * Validates a form and sends it, one at a time whether a button or the return
 * key asks. What `send` rejects with shows beside its field, or else in a toast.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  fields?: FieldsByRefusal<NoInfer<Values>>,
): () => Promise<void> {
  const showFailure = useShowFailure();
  const sending = useRef(false);

  const submit = form.handleSubmit((values) =>
    send(values).catch((caught: unknown) => {
      if (!placeFailure(caught, form, fields)) showFailure(caught);
    }),
  );

  return async () => {
    if (sending.current) return;
    sending.current = true;
    await submit().finally(() => (sending.current = false));
  };
}
