import type { ImportRow } from '@outgate/domain';
import type { ReactElement } from 'react';
import { CardList } from '../../components/CardList';
import { ReadRow } from './ReadRow';

interface ReadRowsProps {
  rows: ImportRow[];
  /** What scrolls with the rows, above them. */
  children: ReactElement;
}

/** A list's rows, of which only those near the window are drawn. */
export const ReadRows = ({ rows, children }: ReadRowsProps) => (
  <CardList
    data={rows}
    keyExtractor={({ line }) => String(line)}
    renderItem={({ item }) => <ReadRow row={item} />}
    ListHeaderComponent={children}
  />
);
