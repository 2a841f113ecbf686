import { ENDS_BEFORE_START, addDays, localDay, shortDayText, type Day } from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DateInput } from '../../../components/form/DateInput';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useNow } from '../../../data/cache/useNow';
import { useYard } from '../../../data/cache/useYard';
import { useWideScreen } from '../../../hooks/useWideScreen';
import { themedStyles } from '../../../theme/themedStyles';
import type { TripFilters } from './tripFilters';

type Days = Pick<TripFilters, 'from' | 'to'>;

const presetsAround = (today: Day) => {
  const span = (first: number, last: number): Days => ({
    from: addDays(today, first),
    to: addDays(today, last),
  });
  return [
    { name: 'Any day', days: { from: undefined, to: undefined } },
    { name: 'Today', days: span(0, 0) },
    { name: 'Tomorrow', days: span(1, 1) },
    { name: 'Yesterday', days: span(-1, -1) },
    { name: 'Last 7 days', days: span(-6, 0) },
  ];
};

const daysText = ({ from = '', to = '' }: Days) => {
  if (!to) return `From ${shortDayText(from)}`;
  if (!from) return `Until ${shortDayText(to)}`;
  return from === to ? shortDayText(from) : `${shortDayText(from)} – ${shortDayText(to)}`;
};

interface DayFilterProps extends Days {
  onChange: (days: Days) => void;
}

/** Narrows the list to days of planned loading: a usual choice in one tap, or any range. */
export const DayFilter = ({ from, to, onChange }: DayFilterProps) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const { timezone } = useYard().center;
  const presets = presetsAround(useNow((now) => localDay(now, timezone)));
  const preset = presets.find(({ days }) => days.from === from && days.to === to);
  const label = preset?.name ?? daysText({ from, to });
  const [draft, setDraft] = useState<Days | null>(null);
  const backwards = Boolean(draft?.from && draft.to && draft.to < draft.from);

  const choose = (days: Days) => {
    setDraft(null);
    onChange(days);
  };

  const isSet = Boolean(from ?? to);
  const spoken = `Date: ${label}`;
  const opener = { icon: 'calendar-outline', onPress: () => setDraft({ from, to }) } as const;

  return (
    <>
      {isSet || wide ? (
        <Button
          {...opener}
          label={label}
          aria-label={spoken}
          size="small"
          variant={isSet ? 'solid' : 'outline'}
          style={styles.button}
        />
      ) : (
        <IconButton {...opener} label={spoken} style={[styles.button, styles.square]} />
      )}
      {draft && (
        <Sheet title="Planned loading date" onClose={() => setDraft(null)}>
          {presets.map(({ name, days }) => (
            <SheetRow
              key={name}
              title={name}
              chosen={name === label}
              onPress={() => choose(days)}
            />
          ))}
          <View style={styles.range}>
            <DateInput
              label="From"
              clearable
              value={draft.from ?? null}
              onChange={(day) => setDraft({ ...draft, from: day ?? undefined })}
            />
            <DateInput
              label="To"
              clearable
              value={draft.to ?? null}
              error={backwards ? ENDS_BEFORE_START : undefined}
              onChange={(day) => setDraft({ ...draft, to: day ?? undefined })}
            />
            <Button label="Show these days" disabled={backwards} onPress={() => choose(draft)} />
          </View>
        </Sheet>
      )}
    </>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  button: { minHeight: size.field, paddingHorizontal: space.md, borderRadius: radius.lg },
  square: {
    width: size.field,
    height: 'auto',
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  range: { gap: space.md, marginTop: space.sm },
}));
