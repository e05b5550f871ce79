import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { sizes } from '../../styles/metrics';
import { projectPosition } from '../../utils/mercator';
import Touchable from '../Touchable';
import { getTranslation } from './getTranslation';

const MapMarker = ({ marker, viewport }) => {
  const { x, y } = projectPosition(marker);
  const transformStyle = useAnimatedStyle(() => ({
    transform: getTranslation(viewport, x, y),
  }));

  return (
    <Animated.View style={[styles.marker, transformStyle]}>
      <Touchable aria-label={marker.label} onPress={marker.onPress}>
        {marker.element}
      </Touchable>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    margin: -sizes.touchTarget / 2,
  },
});

export default MapMarker;
