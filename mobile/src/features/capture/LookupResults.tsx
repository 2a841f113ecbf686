import { NO_TRIP_FOR_CODE } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { IconLine } from '../common/IconLine';
import { useMomentText } from '../common/useMomentText';
import { UnitCard } from '../events/UnitCard';
import type { Lookup } from './useLookup';

const MOST_SUGGESTIONS = 8;
const LONGEST_QUOTED = 60;

interface LookupResultsProps {
  lookup: Lookup;
}

/** The results when a code did not match exactly one trip: several, similar ones, or none. */
export const LookupResults = ({ lookup }: LookupResultsProps) => {
  const { text, choices, exact, typing, searching, notFound, unasked, pick } = lookup;
  const moment = useMomentText();
  const shown = exact ? choices : choices.slice(0, MOST_SUGGESTIONS);
  const echo = `“${text.trim().slice(0, LONGEST_QUOTED)}${text.length > LONGEST_QUOTED ? '…' : ''}”`;
  const similar = typing ? 'Matching trips' : 'Similar trips';
  const matching = searching ? 'Found so far' : `${choices.length} trips match. Choose one`;

  return (
    <>
      {searching && <Banner icon="search" message={`Looking for ${echo}…`} />}
      {notFound && (
        <Banner
          tone="bad"
          title={NO_TRIP_FOR_CODE}
          message={`Looked for ${echo}${unasked ? ' on this device only. A trip made since the last update needs a signal.' : '.'}`}
        />
      )}
      {shown.length > 0 && (
        <Section title={exact ? matching : similar}>
          {shown.map((trip) => (
            <UnitCard key={trip.id} trip={trip} onPress={() => pick(trip)}>
              <IconLine
                icon="calendar-outline"
                text={`${moment(trip.planned_load_at)} · ${trip.destination}`}
              />
            </UnitCard>
          ))}
        </Section>
      )}
      {typing && (shown.length === 0 || shown.length < choices.length) && (
        <Txt variant="small" tone="second" center>
          Keep typing, or press Enter to search.
        </Txt>
      )}
    </>
  );
};
