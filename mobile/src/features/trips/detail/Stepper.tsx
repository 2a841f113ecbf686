import { STATUS_NAMES, YARD_STATUSES, clockText, type Trip } from '@outgate/domain';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { CompactText, Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';
import { useCrampedScreen } from '../../../hooks/useWideScreen';
import { themedStyles } from '../../../theme/themedStyles';

interface StepperProps {
  trip: Trip;
}

/** How far through the yard a trip has come, and when it got to each status. */
export const Stepper = ({ trip }: StepperProps) => {
  const styles = useStyles();
  const cramped = useCrampedScreen();
  const { timezone } = useYard().center;
  const cancelled = trip.status === 'cancelled';
  const furthest = YARD_STATUSES.findLastIndex((status) =>
    cancelled ? status === 'assigned' || trip[`${status}_at`] : status === trip.status,
  );
  const filled = cancelled ? styles.stopped : styles.filled;
  const barInto = (index: number) => [
    styles.bar,
    index <= furthest && filled,
    (index === 0 || index === YARD_STATUSES.length) && styles.none,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={`${cancelled ? 'Stopped at step' : 'Step'} ${furthest + 1} of ${YARD_STATUSES.length}`}
      style={[styles.panel, cramped && styles.folded]}
    >
      {YARD_STATUSES.map((status, index) => {
        const reached = index <= furthest;
        const at = trip[`${status}_at`];
        return (
          <View key={status} style={[styles.step, cramped && styles.third]}>
            <View style={styles.track}>
              <View style={barInto(index)} />
              <View style={[styles.dot, reached ? filled : styles.ahead]}>
                {reached && <Icon name="checkmark" tone="onAccent" size={13} />}
              </View>
              <View style={barInto(index + 1)} />
            </View>
            <CompactText>
              <Txt variant="tiny" tone={reached ? 'main' : 'faint'} center style={styles.name}>
                {STATUS_NAMES[status]}
              </Txt>
              {reached && at !== null && (
                <Txt variant="caption" tone="second" center>
                  {clockText(at, timezone)}
                </Txt>
              )}
            </CompactText>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  panel: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  step: { flexGrow: 1, flexShrink: 1 },
  folded: { flexWrap: 'wrap', rowGap: space.md },
  third: { minWidth: '33%' },
  track: { flexDirection: 'row', alignItems: 'center', marginBottom: 6 },
  bar: { flex: 1, height: 6, backgroundColor: colors.hairline },
  dot: {
    zIndex: 1,
    width: 18,
    height: 18,
    marginHorizontal: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ahead: { borderWidth: 2, borderColor: colors.fieldEdge, backgroundColor: colors.card },
  filled: { backgroundColor: colors.accent },
  stopped: { backgroundColor: colors.fieldEdge },
  none: { opacity: 0 },
  name: { letterSpacing: -0.3 },
}));
