import { seenFacts, type Trip } from '@outgate/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useProjectedTrip } from '../../data/queue/useQueue';
import { themedStyles } from '../../theme/themedStyles';
import { IconLine } from '../common/IconLine';
import { absenceText } from '../common/Whereabouts';

interface UnitCardProps {
  trip: Trip;
  onPress?: () => unknown;
  children?: ReactNode;
}

/** A trip's card for the gate, led by the plate that was seen on the unit. */
export const UnitCard = ({ trip, onPress, children }: UnitCardProps) => {
  const styles = useStyles();
  const projected = useProjectedTrip(trip);
  const plate = seenFacts(projected, useYard().center.timezone).unit_plate;
  const isLeftOver = projected.status === 'cancelled' && projected.inside;
  const place = isLeftOver ? 'Still inside' : absenceText(projected);
  return (
    <Card variant={onPress ? 'plain' : 'quiet'} onPress={onPress}>
      <View style={styles.words}>
        <PlateHeading plate={plate.value}>
          <StatusPill status={projected.status} />
        </PlateHeading>
        {plate.detail ? (
          <Txt variant="small" tone="second">
            {plate.detail}
          </Txt>
        ) : null}
        <Txt variant="small" tone="second" numberOfLines={2}>
          <Txt variant="smallStrong">{trip.code}</Txt> · {trip.carrier}
        </Txt>
      </View>
      {place && <IconLine icon="location-outline" variant="bodyBold" tone="main" text={place} />}
      {children}
    </Card>
  );
};

interface PlateHeadingProps {
  plate: string | null;
  /** The pill beside it. */
  children: ReactNode;
}

export const PlateHeading = ({ plate, children }: PlateHeadingProps) => (
  <View style={useStyles().head}>
    <Txt variant="title">{plate}</Txt>
    {children}
  </View>
);

const useStyles = themedStyles(({ space }) => ({
  words: { gap: 2 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
}));
