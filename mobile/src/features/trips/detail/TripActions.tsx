import { can, isEditable, isOpen, type Trip } from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';
import { useTextScale } from '../../../hooks/useTextScale';
import { useYardNavigation } from '../../../routes';
import { themedStyles } from '../../../theme/themedStyles';
import { useNextMoves } from '../../common/useNextMoves';
import { CancelDialog } from './CancelDialog';

interface TripActionsProps {
  trip: Trip;
}

/** Whatever this person may do to the trip besides its next step. */
export const TripActions = ({ trip }: TripActionsProps) => {
  const styles = useStyles();
  const navigation = useYardNavigation();
  const plans = can(useYard().user.role, 'planTrips');
  const { id: tripId, status } = trip;
  const { others, detours } = useNextMoves(trip);
  const [cancelling, setCancelling] = useState(false);

  return (
    <View style={styles.actions}>
      {others.map((move) => (
        <Action key={move.label} {...move} />
      ))}
      <Action
        label="Other event"
        icon="add-circle-outline"
        onPress={() => navigation.navigate('EventForm', { tripId })}
      />
      {plans && isEditable(status) && (
        <Action
          label="Edit trip"
          icon="create-outline"
          onPress={() => navigation.navigate('EditTrip', { tripId })}
        />
      )}
      {plans && (
        <Action
          label="Copy as new trip"
          icon="copy-outline"
          onPress={() => navigation.navigate('NewTrip', { copyOf: tripId })}
        />
      )}
      {plans && isOpen(status) && (
        <Action
          label="Cancel trip"
          icon="close-circle-outline"
          danger
          onPress={() => setCancelling(true)}
        />
      )}
      {detours.length > 0 && (
        <View style={[styles.actions, styles.detours]}>
          {detours.map((move) => (
            <Button key={move.label} variant="bare" size="small" {...move} />
          ))}
        </View>
      )}
      {cancelling && <CancelDialog trip={trip} onClose={() => setCancelling(false)} />}
    </View>
  );
};

interface ActionProps {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => void;
}

const Action = ({ label, icon, danger, onPress }: ActionProps) => {
  const styles = useStyles();
  const flexBasis = 48 * useTextScale();
  return (
    <Tappable onPress={onPress} style={[styles.action, { flexBasis }]}>
      <Icon name={icon} tone={danger ? 'bad' : 'accent'} size={22} />
      <Txt variant="tiny" tone={danger ? 'bad' : 'main'} center>
        {label}
      </Txt>
    </Tappable>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  detours: { justifyContent: 'center', width: '100%', gap: 0 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 3,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
