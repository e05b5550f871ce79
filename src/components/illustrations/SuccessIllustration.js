import { Circle } from 'react-native-svg';
import useTheme from '../../styles/useTheme';
import CheckShape from './CheckShape';
import IllustrationCanvas from './IllustrationCanvas';
import PrescriptionShape from './PrescriptionShape';
import SparkleShape from './SparkleShape';

const SuccessIllustration = () => {
  const { colors } = useTheme();

  return (
    <IllustrationCanvas tone="success">
      <PrescriptionShape transform="translate(46 50) rotate(-7)" />
      <Circle cx={132} cy={56} r={29} fill={colors.successTint} />
      <CheckShape transform="translate(132 56) scale(1.08)" />
      <SparkleShape fill={colors.primary} transform="translate(161 116)" />
      <SparkleShape
        fill={colors.success}
        transform="translate(28 84) scale(0.7)"
      />
      <Circle cx={36} cy={126} r={3.5} fill={colors.primary} />
      <Circle cx={78} cy={26} r={3} fill={colors.primary} />
    </IllustrationCanvas>
  );
};

export default SuccessIllustration;
