import { Path } from 'react-native-svg';
import useTheme from '../../styles/useTheme';
import IllustrationCanvas from './IllustrationCanvas';
import PrescriptionShape from './PrescriptionShape';

const ScanIllustration = () => {
  const { colors } = useTheme();

  return (
    <IllustrationCanvas tone="primary">
      <PrescriptionShape transform="translate(56 42)" />
      <Path
        d="M42 52V38a8 8 0 0 1 8-8h14M128 30h14a8 8 0 0 1 8 8v14M150 140v14a8 8 0 0 1-8 8h-14M64 162H50a8 8 0 0 1-8-8v-14M34 100h124"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </IllustrationCanvas>
  );
};

export default ScanIllustration;
