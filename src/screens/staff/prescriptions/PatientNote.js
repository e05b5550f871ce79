import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { spacing } from '../../../styles/metrics';

const PatientNote = ({ note, numberOfLines }) => (
  <View style={styles.row}>
    <Icon name="comment-text-outline" size={18} color="textMuted" />
    <AppText
      variant="secondary"
      color="textMuted"
      numberOfLines={numberOfLines}
      style={styles.text}
    >
      {note}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});

export default PatientNote;
