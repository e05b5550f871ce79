import { StyleSheet, TextInput, View } from 'react-native';

/** Reports the entered text as the payload of a scanned QR code. */
const CodeScannerView = ({ onScan, style }) => (
  <View style={[styles.viewfinder, style]}>
    <TextInput
      aria-label="QR payload"
      placeholder="QR payload, then Enter"
      placeholderTextColor="#D8D2CC"
      onSubmitEditing={event => onScan(event.nativeEvent.text)}
      style={styles.input}
    />
  </View>
);

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    backgroundColor: '#3B332C',
    justifyContent: 'center',
  },
  input: {
    color: 'white',
    fontFamily: 'Lato-Bold',
    padding: 12,
    textAlign: 'center',
  },
});

export default CodeScannerView;
