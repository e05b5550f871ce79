import { Circle, Svg } from 'react-native-svg';

import { lightColors } from '../../styles/colors';
import { sizes } from '../../styles/metrics';

// The tiles are light in both themes.
const { info, white } = lightColors;

const PositionDot = () => (
  <Svg
    width={sizes.touchTarget}
    height={sizes.touchTarget}
    viewBox="-22 -22 44 44"
  >
    <Circle r={20} fill={info} opacity={0.18} />
    <Circle r={7} fill={info} stroke={white} strokeWidth={2.5} />
  </Svg>
);

export default PositionDot;
