import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useLoadImageQuery } from '../../api/images';
import { getPhotoSource } from '../../api/products';
import { illustrationColors, lightColors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { toneTokens } from '../../styles/themes';
import useTheme from '../../styles/useTheme';
import { CATEGORY_DRAWINGS } from './categoryDrawings';

/** The product's photo once it has loaded, and otherwise the drawing of its category. */
const ProductPicture = ({ product, size = 'thumbnail', style }) => {
  const { colors, tones } = useTheme();
  const { tone, body, accent, detail } = CATEGORY_DRAWINGS[product.category];
  const { currentData: uri } = useLoadImageQuery(
    getPhotoSource(product, size),
    { skip: !product.photoId },
  );
  const backgroundColor = uri ? colors.white : tones[tone].background;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          alt=""
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Svg width="100%" height="100%" viewBox="-9 -9 90 90">
          <Path
            d={body}
            fill={illustrationColors.paper}
            stroke={illustrationColors.paperEdge}
            strokeWidth={0.6}
          />
          <Path
            d={accent}
            fill={lightColors[toneTokens[tone].foreground]}
            stroke={tones[tone].foreground}
            strokeWidth={0.6}
          />
          {detail && <Path d={detail} fill={illustrationColors.paper} />}
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.compact },
});

export default ProductPicture;
