import { Pressable, StyleSheet } from 'react-native';

const Touchable = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

export default Touchable;
