import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { Card } from './Card';
import { Hairline } from './Hairline';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pill } from './Pill';
import { Tappable } from './Tappable';
import { RowWordsBeside } from './RowWords';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon's place: an Avatar, say. */
  leading?: ReactNode;
  /** A word or a count before the chevron. Zero shows nothing. */
  badge?: string | number;
  badgeTone?: Tone;
  /** A red action with no chevron, such as Sign out. */
  danger?: boolean;
  onPress?: () => unknown;
}

/** A row of a menu. */
export const ListRow = ({
  title,
  detail,
  icon,
  tone,
  leading,
  badge,
  badgeTone = 'accent',
  danger = false,
  onPress,
}: ListRowProps) => {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={danger ? 'bad' : tone} size={36} /> : leading}
      <RowWordsBeside title={title} detail={detail} tone={danger ? 'bad' : 'main'}>
        {badge ? <Pill label={String(badge)} tone={badgeTone} /> : null}
      </RowWordsBeside>
      {onPress && !danger && <Icon name="chevron-forward" tone="faint" size={18} />}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

interface ListGroupProps {
  children: ReactNode;
}

/** Rows on one card, with a hairline between them. */
export const ListGroup = ({ children }: ListGroupProps) => (
  <Card style={useStyles().group}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  group: { gap: 0, padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
}));
