import { Svg } from 'react-native-svg';
import LogoShape from './illustrations/LogoShape';

const Logo = ({ size = 32, color, crossColor }) => (
  <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
    <LogoShape color={color} crossColor={crossColor} />
  </Svg>
);

export default Logo;
