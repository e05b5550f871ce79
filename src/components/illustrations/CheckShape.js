import { Circle, G, Path } from 'react-native-svg';
import { illustrationColors } from '../../styles/colors';

/** A tick on a green disc, 46 units wide and centred on the origin. */
const CheckShape = ({ transform }) => (
  <G transform={transform}>
    <Circle r={23} fill={illustrationColors.green} />
    <Path
      d="M-11 0l8 8 14-16"
      fill="none"
      stroke={illustrationColors.paper}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </G>
);

export default CheckShape;
