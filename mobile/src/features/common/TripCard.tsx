import { dayAndClockText, isOpen, plateOf, waitText, type Trip } from '@outgate/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useProjectedTrip } from '../../data/queue/useQueue';
import { themedStyles } from '../../theme/themedStyles';
import { IconLine } from './IconLine';
import { TripMarks } from './TripMarks';
import { useOpenTrip } from './useOpenTrip';
import { useWait } from './useWait';
import { WaitClock } from './WaitClock';
import { Whereabouts } from './Whereabouts';

interface TripCardProps {
  trip: Trip;
  /** A `column` card is narrow and omits the status. A `list` card adds the plan. */
  place: 'board' | 'column' | 'list';
  /** Shown under its facts. */
  children?: ReactNode;
}

/** A trip at a glance, which opens its detail. It redraws for its own trip and minutes alone. */
export const TripCard = memo(({ trip: stored, place, children }: TripCardProps) => {
  const styles = useStyles();
  const trip = useProjectedTrip(stored);
  const open = useOpenTrip({ tripId: trip.id });
  const { timezone } = useYard().center;
  const wait = useWait(trip);
  const narrow = place === 'column';
  // On Board, a unit that has gone must not draw the eye from those that are there.
  const quiet = place !== 'list' && !isOpen(trip.status) && !trip.inside;
  const brief = narrow || quiet;

  return (
    <Card
      variant={wait.late ? 'late' : 'plain'}
      onPress={open}
      style={[
        styles.card,
        narrow && styles.narrow,
        quiet && styles.quiet,
        wait.overdue && [styles.overdueEdge, !wait.late && styles.overdueWash],
      ]}
    >
      <View style={styles.facts}>
        <View style={styles.ends}>
          <Txt
            variant={quiet ? 'bodyBold' : 'strong'}
            tone={quiet ? 'second' : 'main'}
            style={styles.code}
          >
            {trip.code}
          </Txt>
          {!brief && <StatusPill status={trip.status} />}
        </View>
        <Txt variant="small" tone="second" numberOfLines={1}>
          {quiet ? plateOf(trip) : <Txt variant="smallBold">{plateOf(trip)}</Txt>} ·{' '}
          {narrow ? trip.destination : trip.carrier}
        </Txt>
        {narrow && (
          <Txt variant="small" tone="second" numberOfLines={1}>
            {trip.carrier}
          </Txt>
        )}
        {!brief && <IconLine icon="location-outline" text={trip.destination} />}
      </View>
      {children}
      <TripMarks trip={stored} />
      <View
        style={[
          styles.ends,
          !quiet && styles.footer,
          wait.late && styles.lateFooter,
          wait.overdue && styles.overdueFooter,
        ]}
      >
        {place === 'list' ? (
          <IconLine
            icon="calendar-outline"
            text={dayAndClockText(trip.planned_load_at, timezone)}
          />
        ) : (
          <View style={styles.whereabouts}>
            <Whereabouts trip={trip} />
          </View>
        )}
        {isOpen(trip.status) && <WaitClock wait={wait} />}
        {quiet && <IconLine icon="exit-outline" text={`${waitText(wait.minutes)} ago`} />}
      </View>
    </Card>
  );
});

TripCard.displayName = 'TripCard';

const useStyles = themedStyles(({ colors, space, tones }) => ({
  card: { gap: space.sm, paddingVertical: space.md },
  // A column clips a focus ring that lies outside the card.
  narrow: { paddingHorizontal: 10, outlineOffset: -2 },
  quiet: { gap: space.xs, backgroundColor: colors.canvas, boxShadow: 'none' },
  overdueEdge: { borderColor: tones.bad.ink },
  overdueWash: { backgroundColor: tones.bad.wash },
  facts: { gap: 2 },
  code: { maxWidth: '100%' },
  // Wide enough that a column's footers all take two lines, or all take one.
  whereabouts: { minWidth: 112, maxWidth: '100%' },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: 2,
  },
  footer: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  // The card's edge colour, at a third of its strength.
  lateFooter: { borderColor: `${colors.lateEdge}55` },
  overdueFooter: { borderColor: `${tones.bad.ink}55` },
}));
