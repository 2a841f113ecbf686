import { ROLE_NAMES, type User } from '@outgate/domain';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';

interface IdentityCardProps {
  user: User;
}

/** Who is signed in. Phones are shared, so it is worth a look. */
export const IdentityCard = ({ user }: IdentityCardProps) => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Avatar name={user.name} size={56} />
      <View style={styles.words}>
        <Txt variant="heading" numberOfLines={3}>
          {user.name}
        </Txt>
        <Txt variant="small" tone="second">
          {ROLE_NAMES[user.role]}
        </Txt>
      </View>
    </Card>
  );
};

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: 2 },
}));
