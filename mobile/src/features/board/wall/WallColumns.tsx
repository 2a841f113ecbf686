import { countText } from '@outgate/domain';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { LINE_WIDTH, type WallCell, type wallLayout } from './wallLayout';
import { WallRow } from './WallRow';
import { WallText } from './WallText';

/** The wall's lines, in the columns that `wallLayout` gave them. */
export const WallColumns = ({ columns, scale, rowHeight }: ReturnType<typeof wallLayout>) => (
  <View style={styles.columns}>
    {columns.map((cells, index) => (
      <View key={index} style={{ width: LINE_WIDTH * scale, paddingHorizontal: 6 * scale }}>
        {cells.map((cell) => (
          <View
            key={cell.kind === 'line' ? cell.line.id : `${cell.kind} ${cell.section.title}`}
            style={[styles.cell, { height: rowHeight, paddingBottom: 4 * scale }]}
          >
            <Cell cell={cell} scale={scale} />
          </View>
        ))}
      </View>
    ))}
  </View>
);

const Cell = ({ cell, scale }: { cell: WallCell; scale: number }) => {
  if (cell.kind === 'line') return <WallRow line={cell.line} scale={scale} />;
  const { title, icon, tone, lines } = cell.section;
  const size = 22 * scale;
  if (cell.kind === 'more') {
    // With room for no line at all, the heading has already given the count.
    if (cell.count === lines.length) return null;
    return (
      <WallText size={18 * scale} tone={tone} style={styles.more}>
        and {countText(cell.count)} more
      </WallText>
    );
  }
  return (
    <View accessible role="heading" aria-level={2} style={[styles.heading, { gap: 8 * scale }]}>
      <Icon name={icon} tone={tone} size={size} />
      <WallText size={size} tone={tone}>
        {title}
      </WallText>
      {cell.continued ? (
        <WallText variant="body" size={15 * scale} tone="faint">
          continued
        </WallText>
      ) : (
        <WallText size={size} tabular>
          {countText(lines.length)}
        </WallText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  cell: { justifyContent: 'flex-end' },
  more: { margin: 'auto' },
  heading: { flexDirection: 'row', alignItems: 'center' },
});
