import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Ink } from '../theme/theme';
import { Txt } from './Txt';

/** At the usual text size, and more at a larger one. Only a very long name is cut. */
const MOST_LINES = 3;

interface RowWordsProps {
  title: string;
  detail?: string;
  tone?: Ink;
}

/** A title over a quieter line, filling the middle of a row. */
export const RowWords = ({ title, detail, tone }: RowWordsProps) => {
  const lines = Math.ceil(MOST_LINES * useWindowDimensions().fontScale);
  return (
    <View style={styles.words}>
      <Txt variant="bodyBold" tone={tone} numberOfLines={lines}>
        {title}
      </Txt>
      {detail ? (
        <Txt variant="small" tone="second" numberOfLines={lines}>
          {detail}
        </Txt>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });
