import { searchTextFor, tripsNamedBy, tripsResembling, type Trip } from '@outgate/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useSignal } from '../../store/signal';
import { useBoard } from '../yard/useBoard';
import { useYard } from '../yard/useYard';
import { yardKeys } from '../yard/yardKeys';

interface Asked {
  /** Counts the fresh starts. */
  round: number;
  text: string;
  /** Whether the text is whole, or still being typed. */
  whole: boolean;
  pickedId?: string;
}

/** Finds the trip at the gate: on the phone, and after a miss on the server if that can be reached. */
export const useLookup = () => {
  const { api, center } = useYard();
  const reachable = useSignal((signal) => signal.reachable);
  const { data: board = [] } = useBoard();
  const [{ round, text, whole, pickedId }, setAsked] = useState<Asked>({
    round: 0,
    text: '',
    whole: false,
  });

  const onPhone = whole ? tripsNamedBy(text, center.code, board) : [];
  const q = whole && onPhone.length === 0 ? searchTextFor(text, center.code) : undefined;
  const search = useQuery({
    queryKey: [...yardKeys.lists(center.id), 'scan', q],
    queryFn: q && reachable ? () => api.searchTrips({ center: center.id, q }) : skipToken,
    gcTime: 0,
  });

  const matches = search.data ? tripsNamedBy(text, center.code, search.data.items) : onPhone;
  const choices = matches.length > 0 ? matches : tripsResembling(text, board);
  const missed = whole && matches.length === 0;

  return {
    round,
    text,
    choices,
    /** Whether the choices are named in full, or only resemble the text. */
    exact: matches.length > 0,
    /** The only match, or the one picked. Of several, none is ever chosen for the agent. */
    trip: matches.length === 1 ? matches[0] : choices.find(({ id }) => id === pickedId),
    typing: !whole && text.trim() !== '',
    searching: missed && search.isLoading,
    notFound: missed && !search.isLoading,
    /** The server might have known it, but could not be asked. */
    unasked: !!q && !search.data,

    type: (typed: string) => setAsked({ round, text: typed, whole: false }),
    enter: (entered: string) => setAsked({ round, text: entered, whole: true }),
    /** A camera repeats itself, and may see other codes beside the trip's. */
    scan: (scanned: string) =>
      setAsked((held) =>
        held.text === scanned || tripsNamedBy(held.text, center.code, board).length > 0
          ? held
          : { round: held.round, text: scanned, whole: true },
      ),
    pick: ({ id }: Trip) => setAsked({ round: round + 1, text, whole, pickedId: id }),
    reset: useCallback(
      () => setAsked((held) => ({ round: held.round + 1, text: '', whole: false })),
      [],
    ),
  };
};

export type Lookup = ReturnType<typeof useLookup>;
