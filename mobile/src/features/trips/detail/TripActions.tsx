import { can, isEditable, isOpen, type Trip } from '@outgate/domain';
import { cancellationSchema } from '@outgate/domain/schemas';
import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';
import { useYardNavigation } from '../../../routes';
import { themedStyles } from '../../../theme/themedStyles';
import { ReasonDialog } from '../../common/ReasonDialog';
import { useNextMoves } from '../../common/useNextMoves';

interface TripActionsProps {
  trip: Trip;
}

/** Whatever this person may do to the trip besides its next step. */
export const TripActions = ({ trip }: TripActionsProps) => {
  const styles = useStyles();
  const navigation = useYardNavigation();
  const plans = can(useYard().user.role, 'planTrips');
  const { id: tripId, status } = trip;
  const [, ...sideMoves] = useNextMoves(trip);
  const [cancelling, setCancelling] = useState(false);

  return (
    <View style={styles.actions}>
      {sideMoves.map((move) => (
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
  const flexBasis = 48 * useWindowDimensions().fontScale;
  return (
    <Tappable onPress={onPress} style={[styles.action, { flexBasis }]}>
      <Icon name={icon} tone={danger ? 'bad' : 'accent'} size={22} />
      <Txt variant="tiny" tone={danger ? 'bad' : 'main'} center>
        {label}
      </Txt>
    </Tappable>
  );
};

interface CancelDialogProps {
  trip: Trip;
  onClose: () => void;
}

/** Cancels a trip, for a reason. */
const CancelDialog = ({ trip, onClose }: CancelDialogProps) => {
  const { api } = useYard();
  const inYard = trip.status === 'assigned' ? '' : `${trip.unit_plate} is already in the yard. `;

  return (
    <ReasonDialog
      title={`Cancel ${trip.code}?`}
      message={`${inYard}Cancelling cannot be undone, but the trip can be copied as a new one.`}
      confirmLabel="Cancel trip"
      cancelLabel="Keep trip"
      schema={cancellationSchema}
      what="Cancelling a trip"
      send={(reason) => api.cancelTrip(trip.id, reason)}
      onClose={onClose}
    />
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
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
