import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '../theme/fonts';
import type { Ink } from '../theme/theme';
import { useInks } from '../theme/themedStyles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/**
 * A decorative glyph, which screen readers skip. Ionicons' own component has no size until its font
 * has loaded, so each would need a view around it, and be drawn twice.
 */
export const Icon = memo(({ name, size = 20, tone = 'main' }: IconProps) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    selectable={false}
    style={[styles.glyph, useInks()[tone], { width: size, fontSize: size, lineHeight: size }]}
  >
    {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
  </Text>
));

Icon.displayName = 'Icon';

const styles = StyleSheet.create({ glyph: { fontFamily: fonts.icons } });
