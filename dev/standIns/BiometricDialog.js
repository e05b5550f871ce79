import { StyleSheet, Text, View } from 'react-native';
import StandInButton from './StandInButton';

const BiometricDialog = ({ labels, onClose }) => (
  <View style={styles.backdrop}>
    <View role="dialog" aria-label={labels.title} style={styles.dialog}>
      <Text style={styles.title}>{labels.title}</Text>
      <StandInButton label="Touch the sensor" onPress={() => onClose(true)} />
      <StandInButton
        label={labels.cancelLabel}
        onPress={() => onClose(false)}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
    flex: 1,
    justifyContent: 'center',
  },
  dialog: {
    alignItems: 'center',
    backgroundColor: 'rgb(28, 28, 28)',
    borderRadius: 20,
    gap: 12,
    padding: 24,
  },
  title: { color: 'white', fontFamily: 'Lato-Bold', fontSize: 17 },
});

export default BiometricDialog;
