import { Pressable, StyleSheet, Text } from 'react-native';

const StandInButton = ({ label, onPress }) => (
  <Pressable role="button" onPress={onPress} style={styles.button}>
    <Text style={styles.label}>{label}</Text>
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    backgroundColor: 'rgba(60, 60, 60, 0.9)',
    borderRadius: 16,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { color: 'white', fontFamily: 'Lato-Bold', fontSize: 14 },
});

export default StandInButton;
