import { G, Path, Rect } from 'react-native-svg';
import { illustrationColors } from '../../styles/colors';

const { paper, paperEdge, letterhead, ink, inkLight, signature } =
  illustrationColors;

/** A signed prescription, 80 by 108 units, with its top left corner at the origin. */
const PrescriptionShape = ({ transform }) => (
  <G transform={transform} fill="none" strokeLinecap="round">
    <Rect
      width={80}
      height={108}
      rx={5}
      fill={paper}
      stroke={paperEdge}
      strokeWidth={0.8}
    />
    <Path d="M10 12h24" stroke={letterhead} strokeWidth={3.2} />
    <Path d="M9.5 38h28M9.5 54h35M9.5 70h25" stroke={ink} strokeWidth={2.5} />
    <Path
      d="M54 11h17M9 18h18M9 44h57M9 60h49M9 76h41"
      stroke={inkLight}
      strokeWidth={2}
    />
    <Path
      d="M46 96c3-7 6-11 7-9s-2 9 0 9 4-7 6-6-1 5 2 4 6-4 10-5"
      stroke={signature}
      strokeWidth={1.4}
    />
  </G>
);

export default PrescriptionShape;
