import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import useTheme from '../styles/useTheme';

/** Decorative: the text or control around the icon carries the label. */
const Icon = ({ name, size = 24, color = 'text', style }) => {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
