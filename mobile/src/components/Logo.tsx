import mark from '../../assets/mark.json';
import { useTheme } from '../theme/useTheme';
import { Path, Rect, Svg } from './svg';

/** The mark alone, for use inside an Svg. */
export const MarkShapes = ({ color }: { color: string }) => (
  <>
    <Path d={mark.barrier} fill={color} fillRule="evenodd" />
    <Path
      d={mark.arrow}
      fill="none"
      stroke={color}
      strokeWidth={mark.arrowWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </>
);

interface LogoProps {
  size?: number;
}

/** The mark on its violet tile. */
export const Logo = ({ size = 72 }: LogoProps) => {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Rect width={mark.size} height={mark.size} rx={mark.cornerRadius} fill={colors.accent} />
      <MarkShapes color={colors.onAccent} />
    </Svg>
  );
};
