import { getWorldSize } from '../../utils/mercator';

/** The transform that moves a view from the centre of `viewport` to the world point `x`, `y`. */
export const getTranslation = (viewport, x, y) => {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom.get());
  return [
    { translateX: (x - viewport.x.get()) * worldSize },
    { translateY: (y - viewport.y.get()) * worldSize },
  ];
};
