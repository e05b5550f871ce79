import { Path } from 'react-native-svg';

/** A four-pointed star, 20 units wide and centred on the origin. */
const SparkleShape = ({ fill, transform }) => (
  <Path
    d="M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10z"
    fill={fill}
    transform={transform}
  />
);

export default SparkleShape;
