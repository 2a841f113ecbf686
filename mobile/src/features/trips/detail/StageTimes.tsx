import {
  STAGE_NAMES,
  STEPS,
  dayAndClockText,
  detentionMinutes,
  minutesOnSite,
  minutesText,
  stageMinutes,
  type Trip,
} from '@outgate/domain';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { Hairline } from '../../../components/Hairline';
import { Section } from '../../../components/Section';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';
import { themedStyles } from '../../../theme/themedStyles';

interface StageTimesProps {
  trip: Trip;
}

/** Where a trip's time went: each finished stage and, once it has left, its detention. */
export const StageTimes = ({ trip }: StageTimesProps) => {
  const styles = useStyles();
  const { free_minutes, timezone } = useYard().center;
  const detention = detentionMinutes(trip, free_minutes);
  const onSite = minutesOnSite(trip);
  const stages = STEPS.flatMap((step) => {
    const minutes = stageMinutes(trip, step);
    const over = trip.over_limit.includes(step.from);
    return minutes === null ? [] : [{ name: STAGE_NAMES[step.from], minutes, over }];
  });
  if (stages.length === 0 && detention === null) return null;
  const longest = Math.max(1, ...stages.map(({ minutes }) => minutes));

  return (
    <Card>
      <Section title="Stage times">
        {stages.map(({ name, minutes, over }) => (
          <View key={name} accessible style={styles.stage}>
            <View style={styles.words}>
              <Txt variant="small" tone="second" style={styles.name}>
                {name}
              </Txt>
              <Txt variant="smallStrong" tone={over ? 'late' : 'main'} tabular>
                {over ? `Over limit · ${minutesText(minutes)}` : minutesText(minutes)}
              </Txt>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  over && styles.over,
                  { width: `${(100 * minutes) / longest}%` },
                ]}
              />
            </View>
          </View>
        ))}
        {onSite !== null && (
          <>
            <Hairline />
            <Facts
              facts={[
                {
                  label: 'Time on site',
                  value: minutesText(onSite),
                },
                {
                  label: 'Detention',
                  value: detention ? minutesText(detention) : 'None',
                  tone: detention ? 'bad' : 'main',
                },
              ]}
            />
            <Txt variant="caption" tone="faint">
              {trip.returned_at &&
                `It was turned away, and came back ${dayAndClockText(trip.returned_at, timezone)}. `}
              Detention starts {minutesText(free_minutes)} after{' '}
              {trip.returned_at ? 'that' : 'arrival'} or planned loading, whichever is later.
            </Txt>
          </>
        )}
      </Section>
    </Card>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  stage: { gap: space.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  name: { flexGrow: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.panel },
  bar: { minWidth: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  over: { backgroundColor: colors.lateEdge },
}));
