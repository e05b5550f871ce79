import { G, Rect } from 'react-native-svg';
import useTheme from '../../styles/useTheme';

const PETAL_ANGLES = [0, 45, 90, 135];

/** The Arnica mark, 100 units wide and centred on the origin. */
const LogoShape = ({ color = 'primary', crossColor = 'white', transform }) => {
  const { colors } = useTheme();

  return (
    <G transform={transform}>
      {PETAL_ANGLES.map(angle => (
        <Rect
          key={angle}
          x={-12.5}
          y={-48}
          width={25}
          height={96}
          rx={12.5}
          fill={colors[color]}
          transform={`rotate(${angle})`}
        />
      ))}
      <G fill={colors[crossColor]}>
        <Rect x={-6.5} y={-19} width={13} height={38} rx={3} />
        <Rect x={-19} y={-6.5} width={38} height={13} rx={3} />
      </G>
    </G>
  );
};

export default LogoShape;
