import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import AppText from './AppText';
import Button from './Button';

const EmptyState = ({ illustration, title, message, action, children }) => (
  <View style={styles.state}>
    {illustration}
    <View style={styles.texts}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
    {action && <Button {...action} style={styles.action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  texts: { width: '100%', maxWidth: 310, gap: spacing.md },
  action: { minWidth: 200, maxWidth: '100%' },
});

export default EmptyState;
