import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Txt } from './Txt';

interface BlankProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; icon?: IconName };
  /** Anything further, beneath the action. */
  children?: ReactNode;
}

/** An empty state, which says what to do next. */
export const Blank = ({ icon, title, message, tone, action, children }: BlankProps) => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View accessible role={tone === 'bad' ? 'alert' : undefined} style={styles.words}>
        <Txt variant="heading" center>
          {title}
        </Txt>
        {message ? (
          <Txt variant="small" tone="second" center>
            {message}
          </Txt>
        ) : null}
      </View>
      {action && <Button size="medium" style={styles.action} {...action} />}
      {children}
    </Card>
  );
};

const useStyles = themedStyles(({ space }) => ({
  card: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxxl },
  words: { gap: space.xs, width: '100%', maxWidth: 340 },
  action: { paddingHorizontal: space.xxl },
}));
