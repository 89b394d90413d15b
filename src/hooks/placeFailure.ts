import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { RefusalName } from '../../core/refusals';
import { fieldProblemOf, reasonOf, toFailure } from '../store/failure';

export type FieldsByRefusal<Values> = Partial<
  Record<RefusalName, Path<Values>>
>;

/**
 * Shows a refusal beside the field that it is about, and says whether it found
 * one. An `invalid` refusal names its own field; `fields` names it for others.
 */
export function placeFailure<Values extends FieldValues>(
  caught: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fields: FieldsByRefusal<NoInfer<Values>> = {},
): boolean {
  const failure = toFailure(caught);
  if (failure.error === 'no_connection') return false;

  const field = fields[failure.error] ?? fieldProblemOf(failure)?.field;
  if (!field || !(field in form.getValues())) return false;

  form.setError(
    field as Path<Values>,
    { type: failure.error, message: reasonOf(failure) },
    { shouldFocus: true },
  );
  return true;
}
