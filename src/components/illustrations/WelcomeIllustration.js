import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { illustrationColors } from '../../styles/colors';
import useTheme from '../../styles/useTheme';
import CheckShape from './CheckShape';
import LogoShape from './LogoShape';
import PrescriptionShape from './PrescriptionShape';

const { amber, green, inkLight, label, paperShade, shadow } =
  illustrationColors;

/** A pharmacy bag with a prescription and medicines, drawn for an orange background. */
const WelcomeIllustration = ({ size = 280 }) => {
  const { primaryLight, white } = useTheme().colors;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 280 280">
      <Circle cx={140} cy={140} r={128} fill={primaryLight} />
      <Ellipse cx={143} cy={246} rx={128} ry={9} fill={shadow} />
      <PrescriptionShape transform="translate(14 77) rotate(-10) scale(1.3)" />
      <Path
        d="M127 88V74a27 27 0 0 1 54 0v14"
        fill="none"
        stroke={green}
        strokeWidth={7}
      />
      <Path d="M198 86h12l10 160h-22z" fill={paperShade} />
      <Path d="M102 86h97l5 160H96a7 7 0 0 1-7-7z" fill={white} />
      <Path d="M102 86L89 239" stroke={paperShade} />
      <LogoShape transform="translate(148 163) scale(0.7)" />
      <Rect x={211} y={172} width={54} height={74} rx={10} fill={amber} />
      <Rect x={218} y={154} width={40} height={20} rx={5} fill={white} />
      <Rect x={211} y={194} width={54} height={32} fill={label} />
      <G strokeLinecap="round">
        <Path d="M223 206h30" stroke={green} strokeWidth={4} />
        <Path d="M222 215h21" stroke={inkLight} strokeWidth={3} />
      </G>
      <G transform="translate(63 231) rotate(-16)">
        <Path d="M0-11h-16a11 11 0 0 0 0 22H0z" fill={green} />
        <Path d="M0-11h16a11 11 0 0 1 0 22H0z" fill={white} />
      </G>
      <CheckShape transform="translate(229 78)" />
    </Svg>
  );
};

export default WelcomeIllustration;
