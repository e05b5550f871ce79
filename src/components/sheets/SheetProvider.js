import { createContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SheetHostContext = createContext(null);

/**
 * Draws the content of each SheetPortal over `children`. A native Modal would
 * also cover toasts and the lock screen.
 */
const SheetProvider = ({ children }) => {
  const [layers, setLayers] = useState([]);
  const activeLayer = layers.filter(layer => layer.isActive).pop();

  const host = useMemo(
    () => ({
      setLayer: layer =>
        setLayers(current =>
          current.some(({ id }) => id === layer.id)
            ? current.map(other => (other.id === layer.id ? layer : other))
            : [...current, layer],
        ),
      removeLayer: layerId =>
        setLayers(current => current.filter(({ id }) => id !== layerId)),
    }),
    [],
  );

  // Without `collapsable={false}`, a change of `aria-hidden` would re-parent the native views.
  return (
    <SheetHostContext value={host}>
      <View
        collapsable={false}
        aria-hidden={Boolean(activeLayer)}
        style={styles.content}
      >
        {children}
      </View>
      {layers.map(layer => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== activeLayer}
          style={[StyleSheet.absoluteFill, styles.layer]}
        >
          {layer.content}
        </View>
      ))}
    </SheetHostContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { overflow: 'hidden' },
});

export default SheetProvider;
