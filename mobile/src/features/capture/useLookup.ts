import {
  isOpen,
  isPlateOf,
  searchTextFor,
  tripsNamedBy,
  tripsResembling,
  type Trip,
} from '@outgate/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useBoard } from '../../data/cache/useBoard';
import { useYard } from '../../data/cache/useYard';
import { yardKeys } from '../../data/cache/yardKeys';
import { useConnectivity } from '../../store/connectivity';

interface Asked {
  /** Counts the fresh starts. */
  round: number;
  text: string;
  /** Whether the text is whole, or still being typed. */
  whole: boolean;
  pickedId?: string;
}

/** Finds the trip at the gate on the phone, and asks the server too when Board cannot settle it. */
export const useLookup = () => {
  const { api, center } = useYard();
  const reachable = useConnectivity((signal) => signal.reachable);
  const { data: board = [] } = useBoard();
  const [{ round, text, whole, pickedId }, setAsked] = useState<Asked>({
    round: 0,
    text: '',
    whole: false,
  });

  const onPhone = whole ? tripsNamedBy(text, center.code, board) : [];
  // Board leaves out cancelled trips, so a plate that it shows only as departed may have a newer one.
  const settled = onPhone.some(
    (trip) => isOpen(trip.status) || !isPlateOf(text, center.code, trip),
  );
  const q = whole && !settled ? searchTextFor(text, center.code) : undefined;
  const search = useQuery({
    queryKey: [...yardKeys.lists(center.id), 'scan', q],
    queryFn: q && reachable ? () => api.searchTrips({ center: center.id, q }) : skipToken,
    gcTime: 0,
  });

  const others = search.data?.items.filter(({ id }) => !onPhone.some((trip) => trip.id === id));
  const matches = others ? tripsNamedBy(text, center.code, [...onPhone, ...others]) : onPhone;
  const choices = matches.length > 0 ? matches : tripsResembling(text, board);
  const searching = search.isLoading;

  return {
    round,
    text,
    choices,
    /** Whether the choices are named in full, or only resemble the text. */
    exact: matches.length > 0,
    /** The only match, or the one picked. Of several, none is ever chosen for the agent. */
    trip:
      matches.length === 1 && !searching ? matches[0] : choices.find(({ id }) => id === pickedId),
    typing: !whole && text.trim() !== '',
    searching,
    notFound: whole && matches.length === 0 && !searching,
    /** The server might have known more, but could not be asked. */
    unasked: !!q && !search.data && !searching,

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
