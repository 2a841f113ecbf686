import {
  IMPORT_FIELDS,
  IMPORT_FIELD_NAMES,
  mostColumnsFor,
  type ImportColumn,
  type ImportField,
} from '@outgate/domain';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';

/** Every column's field after one is set to `field`, which is cleared from any conflicting column. */
const remap = (columns: ImportColumn[], index: number, field: ImportField | null) => {
  const rivals = columns.filter((column, at) => at !== index && column.field === field);
  const displaced = field ? rivals.slice(mostColumnsFor(field) - 1) : [];
  return columns.map((column, at) => {
    if (at === index) return field;
    return displaced.includes(column) ? null : column.field;
  });
};

interface ColumnCardsProps {
  columns: ImportColumn[];
  /** One row that scrolls, which leaves a phone room for the trips. */
  sideways: boolean;
  /** A choice waits until the last one has been read, since it builds on it. */
  busy: boolean;
  onRemap: (fields: (ImportField | null)[]) => void;
}

const fieldName = (field: ImportField | null) => (field ? IMPORT_FIELD_NAMES[field] : 'Unused');

/** How each column was read. Tapping one changes it. */
export const ColumnCards = ({ columns, sideways, busy, onRemap }: ColumnCardsProps) => {
  const styles = useStyles();
  const [opened, setOpened] = useState<number | null>(null);
  const titleOf = (index: number) => columns[index]?.heading || `Column ${index + 1}`;
  const titlesOf = (wanted: ImportField | null) =>
    columns.flatMap(({ field }, index) => (field === wanted ? titleOf(index) : [])).join(', ');
  const unused = titlesOf(null);

  const cards = columns.map(({ field, sample }, index) => (
    <Card
      key={index}
      aria-label={`${titleOf(index)}: ${fieldName(field)}`}
      onPress={() => setOpened(index)}
      style={[styles.column, sideways ? styles.inStrip : styles.inGrid]}
    >
      <Txt variant="smallStrong" numberOfLines={1}>
        {titleOf(index)}
      </Txt>
      <Txt variant="caption" tone="second" numberOfLines={1}>
        {sample || 'Empty'}
      </Txt>
      <View style={styles.field}>
        <Txt variant="captionStrong" tone={field ? 'accent' : 'faint'} style={styles.fieldName}>
          {fieldName(field)}
        </Txt>
        <Icon name="chevron-down" tone={field ? 'accent' : 'faint'} size={14} />
      </View>
    </Card>
  ));

  return (
    <Section title="Columns">
      {!sideways ? (
        <View style={styles.grid}>{cards}</View>
      ) : (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.stripContent}>
          {cards}
        </ScrollView>
      )}
      {sideways && unused !== '' && (
        <Txt variant="small" tone="second" numberOfLines={3}>
          Unused: {unused}
        </Txt>
      )}
      {opened !== null && !busy && (
        <Sheet title={`Read “${titleOf(opened)}” as`} onClose={() => setOpened(null)}>
          {[...IMPORT_FIELDS, null].map((field) => (
            <SheetRow
              key={field}
              title={fieldName(field)}
              detail={field && titlesOf(field) ? `Now read from ${titlesOf(field)}` : undefined}
              chosen={field === columns[opened]?.field}
              onPress={() => {
                setOpened(null);
                onRemap(remap(columns, opened, field));
              }}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
};

const useStyles = themedStyles(({ radius, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  strip: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  inStrip: { minWidth: 104, maxWidth: 200 },
  inGrid: { flexGrow: 1, flexBasis: '45%', maxWidth: '50%' },
  column: { gap: 2, padding: space.md, borderRadius: radius.md },
  field: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.sm },
  fieldName: { flexShrink: 1 },
}));
