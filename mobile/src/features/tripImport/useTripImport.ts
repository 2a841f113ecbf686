import {
  dateDoubtIn,
  type DateDoubt,
  type ImportAnswers,
  type ImportReading,
} from '@outgate/domain';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Upload } from '../../api/Api';
import { useOnlineAction } from '../../data/cache/useOnlineAction';
import { useYard } from '../../data/cache/useYard';
import { yardKeys } from '../../data/cache/yardKeys';
import { savePreferences, layoutOf, loadPreferences } from './importPreferences';

export interface TripList {
  name: string;
  file: Upload;
}

interface AnsweredList extends TripList {
  answers: ImportAnswers;
}

/** The answers so far, and the way to give another. */
export interface AnswerControls {
  answers: ImportAnswers;
  onAnswer: (answer: ImportAnswers) => void;
}

type ImportStep =
  | { at: 'source' }
  | { at: 'question'; list: AnsweredList; doubt: DateDoubt }
  | { at: 'preview' | 'result'; list: AnsweredList; reading: ImportReading };

/** Takes a list from its file to stored trips. The server reads it afresh at every step. */
export const useTripImport = () => {
  const { api, center } = useYard();
  const queries = useQueryClient();
  const [step, setStep] = useState<ImportStep>({ at: 'source' });
  // An answer given while another is in flight builds on that one.
  const [lastSent, setLastSent] = useState<ImportAnswers>({});
  const action = useOnlineAction('Importing', (work: () => Promise<ImportStep>) => work());
  // Only the latest call's `onSuccess` runs, so a slow reply never replaces a newer one.
  const advance = (work: () => Promise<ImportStep>) =>
    action.mutate(work, { onSuccess: (next) => setStep(next) });

  const answersTo = (list: AnsweredList) =>
    action.isPending && lastSent.import_id === list.answers.import_id ? lastSent : list.answers;

  const send = ({ file, answers }: AnsweredList, commit: boolean) =>
    api.importTrips({ centerId: center.id, file, answers, commit });

  const preview = async (list: AnsweredList): Promise<ImportStep> => {
    try {
      return { at: 'preview', list, reading: await send(list, false) };
    } catch (error) {
      const doubt = dateDoubtIn(error);
      if (!doubt) throw error;
      return { at: 'question', list, doubt };
    }
  };

  return {
    step,
    answersTo,
    busy: action.isPending,
    problem: action.error?.message,

    /** Takes the list as it is being chosen, so that a picker's failure is shown like any other. */
    open: (choice: Promise<TripList | null>) =>
      advance(async () => {
        const list = await choice;
        if (!list) return { at: 'source' };
        const { date_order, encoding, columns, layout } = await loadPreferences(center.id);
        // With an id, a retry after a lost reply is told what the first try stored.
        const answers = { date_order, encoding, import_id: randomUUID() };
        const first = await preview({ ...list, answers });
        const wasRemapped = first.at === 'preview' && layoutOf(first.reading) === layout;
        return wasRemapped ? preview({ ...list, answers: { ...answers, columns } }) : first;
      }),

    answer: (list: AnsweredList, answer: ImportAnswers) => {
      const answers = { ...answersTo(list), ...answer };
      if (answer.date_order) answers.date_order_confirmed = true;
      setLastSent(answers);
      advance(async () => {
        if (answer.date_order) await savePreferences(center.id, { date_order: answer.date_order });
        if (answer.encoding) await savePreferences(center.id, { encoding: answer.encoding });
        return preview({ ...list, answers });
      });
    },

    commit: (list: AnsweredList) =>
      advance(async () => {
        const reading = await send(list, true);
        for (const queryKey of [yardKeys.board(center.id), yardKeys.lists(center.id)]) {
          void queries.invalidateQueries({ queryKey });
        }
        const { columns } = list.answers;
        if (columns) await savePreferences(center.id, { columns, layout: layoutOf(reading) });
        return { at: 'result', list, reading };
      }),

    restart: () => {
      action.reset();
      setStep({ at: 'source' });
    },
  };
};
