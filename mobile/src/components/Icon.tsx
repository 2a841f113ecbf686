import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { inkColor, type Ink } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** A decorative glyph. It holds its place while its font loads, and screen readers skip it. */
export const Icon = memo(({ name, size = 20, tone = 'main' }: IconProps) => {
  const color = inkColor(useTheme(), tone);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
});

Icon.displayName = 'Icon';
