import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../hooks/useTextScale';
import type { Ink } from '../theme/theme';
import { Txt } from './Txt';

/** Only a very long name is cut. */
const MOST_LINES = 3;

interface RowWordsProps {
  title: string;
  detail?: string;
  tone?: Ink;
}

/** A title over a quieter line, filling the middle of a row. */
export const RowWords = ({ title, detail, tone }: RowWordsProps) => (
  <View style={styles.words}>
    <Txt variant="bodyBold" tone={tone} numberOfLines={MOST_LINES}>
      {title}
    </Txt>
    {detail ? (
      <Txt variant="small" tone="second" numberOfLines={MOST_LINES}>
        {detail}
      </Txt>
    ) : null}
  </View>
);

interface RowWordsBesideProps extends RowWordsProps {
  children: ReactNode;
}

/** The same beside a badge or a button, which goes beneath when it would squeeze the words. */
export const RowWordsBeside = ({ children, ...words }: RowWordsBesideProps) => {
  const scale = useTextScale();
  if (!children) return <RowWords {...words} />;
  return (
    <View style={styles.wrapping}>
      <View style={[styles.room, { flexBasis: 88 * scale }]}>
        <RowWords {...words} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
  wrapping: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  room: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
});
