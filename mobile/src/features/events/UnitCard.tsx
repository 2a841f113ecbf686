import type { Trip } from '@outgate/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';

interface UnitCardProps {
  trip: Trip;
  onPress?: () => unknown;
  children?: ReactNode;
}

/** A trip's card for the gate, led by the unit's plate. */
export const UnitCard = ({ trip, onPress, children }: UnitCardProps) => {
  const styles = useStyles();
  return (
    <Card variant={onPress ? 'plain' : 'quiet'} onPress={onPress}>
      <View style={styles.words}>
        <View style={styles.head}>
          <Txt variant="title">{trip.unit_plate}</Txt>
          <StatusPill status={trip.status} />
        </View>
        <Txt variant="small" tone="second" numberOfLines={2}>
          <Txt variant="smallStrong">{trip.code}</Txt> · {trip.carrier}
        </Txt>
      </View>
      {children}
    </Card>
  );
};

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
