import { useTheme } from '../theme/useTheme';
import { MarkShapes } from './Logo';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from './svg';

interface YardSceneProps {
  height?: number;
}

/** A truck leaving the yard. It fills any width: a phone shows the middle, a desk all of it. */
export const YardScene = ({ height = 280 }: YardSceneProps) => (
  <Svg
    aria-hidden
    width="100%"
    height={height}
    viewBox="0 -68 1300 408"
    preserveAspectRatio="xMidYMax slice"
  >
    <Backdrop />
    <Warehouse />
    <Truck />
    <Gate />
  </Svg>
);

const CLOUDS = [
  [150, 62],
  [420, 64],
  [580, 8],
  [846, 24],
  [960, 100],
  [1200, 56],
];
const TREES = [50, 100, 930, 975, 1130, 1172];
const LAMPS = [1060, 1245];
const DOORS = [190, 262, 334, 406, 478, 550];
const WHEELS = [441, 474, 604, 637, 712];

const Backdrop = () => {
  const { colors, scene } = useTheme();
  return (
    <>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={scene.sky} />
          <Stop offset="1" stopColor={colors.panel} />
        </LinearGradient>
        <LinearGradient id="ground" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.3" stopColor={scene.far} />
          <Stop offset="1" stopColor={colors.canvas} />
        </LinearGradient>
      </Defs>
      <Rect y={-68} width={1300} height={324} fill="url(#sky)" />
      <Circle cx={770} cy={84} r={40} fill={scene.cloud} opacity={0.45} />
      <Circle cx={770} cy={84} r={24} fill={scene.trailer} />
      {CLOUDS.map(([x, y]) => (
        <Path
          key={x}
          d={`M${x} ${y}a9 9 0 0 1 4-17a17 17 0 0 1 32-6a13 13 0 0 1 20 7a8 8 0 0 1 2 16z`}
          fill={scene.cloud}
          opacity={0.85}
        />
      ))}
      <Path d="M0 256v-56q110-52 250-20t400-6q120-36 250 8t280-4t120 10v68z" fill={scene.far} />
      <Rect y={254} width={1300} height={86} fill="url(#ground)" />
      {TREES.map((x, index) => (
        <G key={x}>
          <Rect
            x={x - 15}
            y={index % 2 ? 204 : 188}
            width={30}
            height={index % 2 ? 38 : 54}
            rx={15}
            fill={scene.wall}
          />
          <Rect x={x - 1.5} y={222} width={3} height={32} rx={1.5} fill={scene.trim} />
        </G>
      ))}
      {LAMPS.map((x) => (
        <G key={x}>
          <Path
            d={`M${x} 254V132q0-10-10-10h-16`}
            stroke={scene.trim}
            strokeWidth={3}
            fill="none"
          />
          <Rect x={x - 32} y={122} width={18} height={5} rx={2.5} fill={scene.trailer} />
        </G>
      ))}
      <Path d="M0 254h1300" stroke={scene.wall} strokeWidth={2} />
      <Path
        d="M0 312h1300"
        stroke={scene.wall}
        strokeWidth={3}
        strokeDasharray="30 26"
        strokeLinecap="round"
      />
    </>
  );
};

const Warehouse = () => {
  const { scene } = useTheme();
  return (
    <>
      <Path d="M164 254V122l232-30l232 30v132z" fill={scene.wall} />
      <Path
        d="M156 123l240-31l240 31"
        stroke={scene.trim}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      {DOORS.map((x) => (
        <G key={x}>
          <Rect x={x + 6} y={134} width={40} height={10} rx={3} fill={scene.glass} opacity={0.8} />
          <Rect x={x} y={182} width={52} height={72} rx={4} fill={scene.trim} />
          <Path d={`M${x + 26} 190v56`} stroke={scene.far} strokeWidth={40} strokeDasharray="9 2" />
        </G>
      ))}
    </>
  );
};

const Truck = () => {
  const { colors, scene } = useTheme();
  return (
    <>
      <Rect x={396} y={289} width={364} height={8} rx={4} fill={scene.tyre} opacity={0.18} />
      <Rect x={416} y={254} width={300} height={14} rx={3} fill={scene.deep} />
      <Rect x={406} y={162} width={246} height={96} rx={8} fill={scene.trailer} />
      <Path d="M406 238h246v8H406z" fill={colors.accent} />
      <G transform="translate(497 169)">
        <MarkShapes color={colors.accent} />
      </G>
      <Path d="M660 192v-20q0-6 7-5q36 5 54 25z" fill={scene.deep} />
      <Path d="M660 190h60q9 0 12 9l10 30q2 6 2 12v29q0 6-6 6h-72q-6 0-6-6z" fill={colors.accent} />
      <Path d="M692 199h25q6 0 8 6l8 24h-41q-4 0-4-4v-22q0-4 4-4z" fill={scene.glass} />
      <Path d="M680 199v58m10-18h9" stroke={scene.deep} strokeWidth={2.5} strokeLinecap="round" />
      <Rect x={736} y={248} width={9} height={9} rx={3} fill={scene.glass} />
      <Rect x={728} y={265} width={21} height={12} rx={4} fill={scene.deep} />
      {WHEELS.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={277} r={15.5} fill={scene.tyre} />
          <Circle cx={x} cy={277} r={5} fill={scene.deep} stroke={scene.trailer} strokeWidth={4} />
        </G>
      ))}
    </>
  );
};

const Gate = () => {
  const { colors, scene } = useTheme();
  return (
    <>
      <Rect x={822} y={206} width={64} height={78} rx={5} fill={scene.trim} />
      <Rect x={831} y={219} width={46} height={27} rx={4} fill={scene.glass} />
      <Rect x={814} y={199} width={80} height={10} rx={5} fill={scene.deep} />
      <Path d="M794 250L748 124" stroke={colors.accent} strokeWidth={9} strokeLinecap="round" />
      <Path d="M794 250L751 132" stroke={scene.trailer} strokeWidth={6} strokeDasharray="14 14" />
      <Path d="M782 294v-44a12 12 0 0 1 24 0v44z" fill={colors.accent} />
      <Circle cx={794} cy={251} r={4.5} fill={scene.trailer} />
      <Rect x={777} y={290} width={34} height={7} rx={3.5} fill={scene.deep} />
    </>
  );
};
