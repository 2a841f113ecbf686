import { StyleSheet, View } from 'react-native';
import type { Ink } from '../theme/theme';
import { Txt } from './Txt';

interface RowWordsProps {
  title: string;
  detail?: string;
  tone?: Ink;
}

/** A title over a quieter line, filling the middle of a row. */
export const RowWords = ({ title, detail, tone }: RowWordsProps) => (
  <View style={styles.words}>
    <Txt variant="bodyBold" tone={tone}>
      {title}
    </Txt>
    {detail ? (
      <Txt variant="small" tone="second">
        {detail}
      </Txt>
    ) : null}
  </View>
);

const styles = StyleSheet.create({ words: { flex: 1 } });
