import { NO_TRIP_FOR_CODE, isOpen, plateIn } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useYardNavigation } from '../../routes';
import { eventLook } from '../common/eventLook';
import { IconLine } from '../common/IconLine';
import { useMomentText } from '../common/useMomentText';
import { UnitCard } from '../events/UnitCard';
import { VisitorCard } from './FoundVisitor';
import type { Lookup } from './useLookup';

const MOST_SUGGESTIONS = 8;
const LONGEST_QUOTED = 60;

interface LookupResultsProps {
  lookup: Lookup;
}

/** The results when a code did not match exactly one trip: several, similar ones, or none. */
export const LookupResults = ({ lookup }: LookupResultsProps) => {
  const { text, choices, exact, typing, searching, notFound, unasked, pick } = lookup;
  const { center } = useYard();
  const navigation = useYardNavigation();
  const moment = useMomentText();
  const shown = exact ? choices : choices.slice(0, MOST_SUGGESTIONS);
  const visitors = lookup.similarVisitors.slice(0, MOST_SUGGESTIONS);
  const allOver =
    exact && !searching && !choices.some((trip) => isOpen(trip.status) || trip.inside);
  const logUnit = () =>
    navigation.navigate('YardEventForm', { visitor: 'entry', plate: plateIn(text, center.code) });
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
      {(notFound || allOver) && (
        <Button
          label="Log this unit"
          icon={eventLook('gate:entry').icon}
          variant="outline"
          size="medium"
          onPress={logUnit}
        />
      )}
      {visitors.length > 0 && (
        <Section title="Visitors inside">
          {visitors.map((unit) => (
            <VisitorCard key={unit.id} unit={unit} onPress={() => lookup.show(unit.unit_plate)} />
          ))}
        </Section>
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
