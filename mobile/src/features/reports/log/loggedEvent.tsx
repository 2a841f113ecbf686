import {
  dayAndClockText,
  flagWording,
  LIMITS,
  loggedEventName,
  type LoggedEvent,
} from '@outgate/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Tappable } from '../../../components/Tappable';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';
import { useYardSetup } from '../../../data/cache/useYardSetup';
import { useYardNavigation } from '../../../routes';
import { themedStyles } from '../../../theme/themedStyles';
import { eventLook } from '../../common/eventLook';
import { FlagList } from '../../common/FlagList';
import { useMomentText } from '../../common/useMomentText';
import { EventDetails } from '../../timeline/EventDetails';
import { EventRemarks, Remark } from '../../timeline/EventRemarks';
import { PhotoStrip } from '../../timeline/PhotoStrip';
import { STRUCK } from '../../timeline/TimelineRow';

interface LoggedEventProps {
  event: LoggedEvent;
}

/** What the card and the row both show of an event. */
const useEventParts = (event: LoggedEvent) => {
  const navigation = useYardNavigation();
  const { timezone } = useYard().center;
  const name = loggedEventName(event, useYardSetup().data?.event_types ?? []);
  const { icon, tone } = eventLook(event.type_key);
  return {
    time: dayAndClockText(event.occurred_at, timezone),
    subject: [event.trip_code ?? 'No trip', event.unit_plate].filter(Boolean).join(' · '),
    tile: <IconTile icon={icon} tone={event.voided ? 'neutral' : tone} size={36} />,
    title: (
      <Txt variant="strong" tone={event.voided ? 'second' : 'main'} style={event.voided && STRUCK}>
        {name}
      </Txt>
    ),
    photos: <PhotoStrip of={name} photos={event.photo_paths.map((path) => ({ path }))} />,
    open: () =>
      event.trip_id
        ? navigation.navigate('TripDetail', { tripId: event.trip_id })
        : navigation.navigate('YardEvent', { eventId: event.id }),
  };
};

const Details = ({ event }: LoggedEventProps) => {
  const moment = useMomentText();
  const { flag, clearing } = event;
  return (
    <>
      <EventDetails {...event} />
      {/* The event's own note is just above. */}
      {flag && <FlagList flags={[{ ...flag, note: null }]} />}
      {clearing && (
        <Remark
          mark="Flag cleared"
          tone="good"
          text={`(${flagWording(clearing)}) ${moment(clearing.cleared_at)} by ${clearing.cleared_by_name}: ${clearing.reason}`}
        />
      )}
      <EventRemarks event={event} />
    </>
  );
};

/** An event of the log on a phone. Its head opens its trip, or the event itself if it has none. */
export const LoggedEventCard = memo(({ event }: LoggedEventProps) => {
  const styles = useStyles();
  const { time, subject, tile, title, photos, open } = useEventParts(event);
  return (
    <Card role="article" style={styles.card}>
      <Tappable onPress={open} style={styles.titled}>
        {tile}
        <View style={styles.words}>
          {title}
          <Txt variant="smallBold">{subject}</Txt>
          <Txt variant="caption" tone="second">
            {time} · {event.recorded_by_name}
          </Txt>
        </View>
        <Icon name="chevron-forward" tone="faint" size={18} />
      </Tappable>
      <Details event={event} />
      {photos}
    </Card>
  );
});

LoggedEventCard.displayName = 'LoggedEventCard';

/** Each column's heading and its share of the width. */
const COLUMNS = {
  Time: { flex: 13 },
  'Event and person': { flex: 20 },
  'Trip and unit': { flex: 20 },
  Details: { flex: 33 },
  Photos: { width: 160 },
};

export const LogTableHead = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.head]}>
      {Object.entries(COLUMNS).map(([heading, width]) => (
        <Txt key={heading} variant="label" tone="second" style={width}>
          {heading}
        </Txt>
      ))}
    </View>
  );
};

/** An event of the log at a desk. */
export const LoggedEventRow = memo(({ event }: LoggedEventProps) => {
  const styles = useStyles();
  const { time, subject, tile, title, photos, open } = useEventParts(event);
  return (
    <View role="article" style={styles.row}>
      <Txt variant="small" tone="second" style={COLUMNS.Time}>
        {time}
      </Txt>
      <View style={[styles.titled, COLUMNS['Event and person']]}>
        {tile}
        <View style={styles.words}>
          {title}
          <Txt variant="caption" tone="second">
            {event.recorded_by_name}
          </Txt>
        </View>
      </View>
      <Tappable onPress={open} style={[styles.trip, COLUMNS['Trip and unit']]}>
        <Txt variant="smallBold" tone="accent">
          {subject}
        </Txt>
        {event.carrier !== null && (
          <Txt variant="caption" tone="second" numberOfLines={1}>
            {event.carrier}
          </Txt>
        )}
      </Tappable>
      <View style={[styles.details, COLUMNS.Details]}>
        <Details event={event} />
      </View>
      <View style={COLUMNS.Photos}>
        <View style={{ width: `${(100 * event.photo_paths.length) / LIMITS.photosPerEvent}%` }}>
          {photos}
        </View>
      </View>
    </View>
  );
});

LoggedEventRow.displayName = 'LoggedEventRow';

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  card: { gap: space.sm, padding: space.md },
  titled: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  head: { borderRadius: radius.md, backgroundColor: colors.panel },
  trip: { justifyContent: 'center', gap: 2, minHeight: size.touch },
  details: { gap: space.xs },
}));
