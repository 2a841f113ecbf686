import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Resets a form to other supervisors' changes, until this one edits it. */
export const useFollowStored = <Values extends FieldValues, Output, Stored extends Values>(
  form: UseFormReturn<Values, unknown, Output>,
  stored: Stored | undefined,
  onFollow: (stored: Stored) => void,
) => {
  const follow = useEffectEvent(() => {
    // Not `isDirty`, which is a render behind when a draft has just been resumed.
    const untouched = hashKey([form.getValues()]) === hashKey([form.formState.defaultValues]);
    if (!stored || !untouched) return;
    form.reset(stored);
    onFollow(stored);
  });
  const version = hashKey([stored]);
  useEffect(() => follow(), [version]);
};
