import { Text } from 'react-native';
import {
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
} from '../styles/typography';
import useTheme from '../styles/useTheme';

/** `variant` names a text style and `color` a colour token. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
