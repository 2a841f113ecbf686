import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { Txt } from './Txt';

interface AvatarProps {
  name: string;
  size?: number;
}

const monogram = (name: string): string =>
  (name.match(/\S+/g) ?? [])
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

/** A person's initials in a circle. It goes beside their name, so screen readers skip it. */
export const Avatar = ({ name, size = 44 }: AvatarProps) => (
  <View aria-hidden style={[useStyles().circle, { width: size, height: size }]}>
    <Txt
      variant="strong"
      tone="accent"
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
    >
      {monogram(name)}
    </Txt>
  </View>
);

const useStyles = themedStyles(({ radius, tones }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.accent.wash,
  },
}));
