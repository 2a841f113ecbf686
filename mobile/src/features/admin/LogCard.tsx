import { dayAndClockText } from '@outgate/domain';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { themedStyles } from '../../theme/themedStyles';
import type { LogLine } from './logLines';
import { SUBJECT_ICONS } from './subjectIcons';

interface LogCardProps {
  line: LogLine;
}

/** One admin change: what, before and after, who and when. */
export const LogCard = ({ line }: LogCardProps) => {
  const styles = useStyles();
  const { center } = useYard();
  return (
    <Card style={styles.card}>
      <IconTile icon={SUBJECT_ICONS[line.subject]} size={36} />
      <View accessible style={styles.words}>
        <Txt variant="bodyBold">{line.title}</Txt>
        {line.details.map(({ label, from, to }) => (
          <Txt key={label} variant="small" tone="second">
            {label}: {from !== undefined && `from ${from} to `}
            <Txt variant="smallBold">{to}</Txt>
          </Txt>
        ))}
        <Txt variant="caption" tone="faint">
          {line.author} · {dayAndClockText(line.made_at, center.timezone)}
        </Txt>
      </View>
    </Card>
  );
};

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row' },
  words: { flex: 1, gap: space.xs },
}));
