import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';

const AuthActions = ({ children }) => (
  <View style={styles.actions}>{children}</View>
);

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});

export default AuthActions;
