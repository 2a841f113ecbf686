import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { FieldBox } from '../FieldBox';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

interface PickerButtonProps {
  label: string;
  text: string;
  /** Whether `text` only invites a choice. */
  empty: boolean;
  icon: IconName;
  open: boolean;
  invalid: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A field that shows its value, and puts the keyboard away to open the phone's own picker. */
export const PickerButton = ({
  label,
  text,
  empty,
  icon,
  open,
  invalid,
  trailing,
  onPress,
}: PickerButtonProps) => {
  const styles = useStyles();
  return (
    <FieldBox focused={open} invalid={invalid}>
      <Tappable
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}
      >
        <Txt variant="input" tone={empty ? 'faint' : 'main'} style={styles.text}>
          {text}
        </Txt>
        <Icon name={icon} tone="second" />
      </Tappable>
      {trailing}
    </FieldBox>
  );
};

const useStyles = themedStyles(({ space }) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
}));
