import { Circle, Svg } from 'react-native-svg';
import useTheme from '../../styles/useTheme';
import useIllustrationSize from './useIllustrationSize';

/** A square of 192 units with a disc in the tint of `tone` behind `children`. */
const IllustrationCanvas = ({ tone, children }) => {
  const { colors, tones } = useTheme();
  const size = useIllustrationSize();
  const discColor =
    tone === 'primary' ? colors.primaryBackdrop : tones[tone].background;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 192 192">
      <Circle cx={96} cy={96} r={96} fill={discColor} />
      {children}
    </Svg>
  );
};

export default IllustrationCanvas;
