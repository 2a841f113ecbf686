import {
  isOpen,
  isPlateOf,
  searchTextFor,
  tripsNamedBy,
  tripsResembling,
  unitNamedBy,
  unitsResembling,
  type Trip,
} from '@outgate/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useBoard } from '../../data/cache/useBoard';
import { useInside } from '../../data/cache/useInside';
import { useYard } from '../../data/cache/useYard';
import { yardKeys } from '../../data/cache/yardKeys';
import { useConnectivity } from '../../store/connectivity';

interface LookupInput {
  /** Goes up by one each time the lookup is reset. */
  round: number;
  text: string;
  /** Whether the text is complete, or still being typed. */
  whole: boolean;
  pickedId?: string;
}

/** Board's trips, with what the queue says of each unit: what was seen, and if its stay has ended. */
const useTripsAsSeen = (projected: readonly Trip[]) => {
  const { data: trips } = useBoard();
  return useMemo(
    () =>
      (trips ?? []).map((trip, at): Trip => {
        const { seen, inside, at_dock } = projected[at] ?? trip;
        // A copy would have its lookup keys worked out again.
        if (seen === trip.seen && !trip.stay) return trip;
        return { ...trip, seen, ...(trip.stay && { inside, at_dock }) };
      }),
    [trips, projected],
  );
};

/** Finds a trip or a visitor in the cached Board, and asks the server when that is not conclusive. */
export const useLookup = () => {
  const { api, center } = useYard();
  const reachable = useConnectivity((signal) => signal.reachable);
  const [{ round, text, whole, pickedId }, setInput] = useState<LookupInput>({
    round: 0,
    text: '',
    whole: false,
  });
  const { trips, units } = useInside({ subscribed: text !== '' });
  const board = useTripsAsSeen(trips);

  const visitors = units.filter(({ entry }) => entry);
  const visitor = whole ? unitNamedBy(text, visitors) : undefined;
  const named = whole ? tripsNamedBy(text, center.code, board) : [];
  // A visitor's past trips are of no concern to the gate.
  const onPhone = visitor ? named.filter(({ status }) => isOpen(status)) : named;
  // Board leaves out most cancelled trips, so a plate that it shows as gone may have a newer one.
  const settled = onPhone.some(
    (trip) => isOpen(trip.status) || trip.inside || !isPlateOf(text, center.code, trip),
  );
  const q = whole && !settled && !visitor ? searchTextFor(text, center.code) : undefined;
  const search = useQuery({
    queryKey: [...yardKeys.lists(center.id), 'scan', q],
    queryFn: q && reachable ? () => api.searchTrips({ center: center.id, q }) : skipToken,
    gcTime: 0,
  });

  const others = search.data?.items.filter(({ id }) => !onPhone.some((trip) => trip.id === id));
  const matches = others ? tripsNamedBy(text, center.code, [...onPhone, ...others]) : onPhone;
  const exact = matches.length > 0 || !!visitor;
  const choices = exact ? matches : tripsResembling(text, board);
  const searching = search.isLoading;

  return {
    round,
    text,
    choices,
    /** Whether the choices match the text exactly, or only resemble it. */
    exact,
    /** The visitor inside whose plate the text is. */
    visitor,
    similarVisitors: exact ? [] : unitsResembling(text, visitors),
    /** The only match, or the one picked. Of several, none is ever chosen for the agent. */
    trip:
      matches.length === 1 && !searching ? matches[0] : choices.find(({ id }) => id === pickedId),
    typing: !whole && text.trim() !== '',
    searching,
    notFound: whole && !exact && !searching,
    /** The server might have had more matches, but was unreachable. */
    unasked: !!q && !search.data && !searching,

    type: (typed: string) => setInput({ round, text: typed, whole: false }),
    enter: (entered: string) => setInput({ round, text: entered, whole: true }),
    /** A camera reports a code repeatedly, and may see other codes beside the trip's. */
    scan: (scanned: string) =>
      setInput((held) =>
        held.text === scanned || tripsNamedBy(held.text, center.code, board).length > 0
          ? held
          : { round: held.round, text: scanned, whole: true },
      ),
    pick: ({ id }: Trip) => setInput({ round: round + 1, text, whole, pickedId: id }),
    /** Looks up a text that was not typed, and empties the input. */
    show: (shown: string) => setInput({ round: round + 1, text: shown, whole: true }),
    reset: useCallback(
      () => setInput((held) => ({ round: held.round + 1, text: '', whole: false })),
      [],
    ),
  };
};

export type Lookup = ReturnType<typeof useLookup>;
