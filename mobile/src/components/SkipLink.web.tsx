import { useState } from 'react';
import { themedStyles } from '../theme/themedStyles';
import type { SkipLinkProps } from './SkipLink';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

/** Takes the keyboard past a long list. It shows only while it has the focus. */
export const SkipLink = ({ id, label, to }: SkipLinkProps) => {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Tappable
      id={id}
      onPress={() => document.getElementById(to)?.focus()}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.link, !focused && styles.unseen]}
    >
      <Txt variant="smallBold" tone="onAccent" center>
        {label}
      </Txt>
    </Tappable>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  link: {
    position: 'absolute',
    top: space.huge,
    right: space.xs,
    left: space.xs,
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  unseen: { opacity: 0, pointerEvents: 'none' },
}));
