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
import { BarChart, type Bar } from '../../../components/BarChart';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { Hairline } from '../../../components/Hairline';
import { Section } from '../../../components/Section';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';

interface StageTimesProps {
  trip: Trip;
}

/** Where a trip's time went: each finished stage and, once it has left, its detention. */
export const StageTimes = ({ trip }: StageTimesProps) => {
  const { free_minutes, timezone } = useYard().center;
  const detention = detentionMinutes(trip, free_minutes);
  const onSite = minutesOnSite(trip);
  const stages = STEPS.flatMap((step): Bar | [] => {
    const minutes = stageMinutes(trip, step);
    if (minutes === null) return [];
    const bar = { label: STAGE_NAMES[step.from], value: minutes, text: minutesText(minutes) };
    return trip.over_limit.includes(step.from)
      ? { ...bar, text: `Over limit · ${bar.text}`, tone: 'late' }
      : bar;
  });
  if (stages.length === 0 && detention === null) return null;

  return (
    <Card>
      <Section title="Stage times">
        <BarChart bars={stages} />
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
