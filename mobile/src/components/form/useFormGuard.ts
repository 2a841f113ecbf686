import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDraftPart, useResumedPart } from '../../hooks/useDraft';
import { useLeaveGuard } from '../useLeaveGuard';

/** A form's leave guard, with the form's values kept in the screen's draft. */
export const useFormGuard = <Values extends FieldValues, Output>({
  formState,
  getValues,
  reset,
}: UseFormReturn<Values, unknown, Output>) => {
  const resumed = useResumedPart<Values>('values');
  useDraftPart('values', () => getValues());
  useEffect(() => {
    if (resumed) reset({ ...getValues(), ...resumed }, { keepDefaultValues: true });
  }, [resumed, getValues, reset]);
  return useLeaveGuard(formState.isDirty);
};
