import { countText, minutesText, type VisitFigures } from '@outgate/domain';
import type { IconName } from '../../components/Icon';
import { NO_FIGURE } from './wording';

/** A figure, as a column of the carrier table. */
export interface Measure<Key> {
  key: Key;
  heading: string;
  /** Its column's share of the table. They stay under 100, so that rounding never wraps the last. */
  width: `${number}%`;
  text: (value: number) => string;
}

export interface VisitMeasure extends Measure<keyof VisitFigures> {
  /** Its name on a tile. */
  caption: string;
  icon: IconName;
  better: 'higher' | 'lower';
}

/** What the headline tiles and the carrier table both show. */
export const VISIT_MEASURES: VisitMeasure[] = [
  {
    key: 'trips',
    caption: 'Departed',
    heading: 'Trips',
    width: '20%',
    icon: 'exit-outline',
    better: 'higher',
    text: countText,
  },
  {
    key: 'on_time_percent',
    caption: 'Arrived on time',
    heading: 'On time',
    width: '25%',
    icon: 'alarm-outline',
    better: 'higher',
    text: (percent) => `${percent}%`,
  },
  {
    key: 'average_on_site_minutes',
    caption: 'Average on site',
    heading: 'On site',
    width: '24%',
    icon: 'stopwatch-outline',
    better: 'lower',
    text: minutesText,
  },
  {
    key: 'detention_minutes',
    caption: 'Detention',
    heading: 'Detention',
    width: '30.9%',
    icon: 'hourglass-outline',
    better: 'lower',
    text: minutesText,
  },
];

export const measureText = <Key extends string>(
  { key, text }: Measure<Key>,
  figures: Record<NoInfer<Key>, number | null>,
) => {
  const value = figures[key];
  return value === null ? NO_FIGURE : text(value);
};
