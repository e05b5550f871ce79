import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import { spacing } from '../../../styles/metrics';

/** Continues the header's surface through the padding of a ScrollScreen. */
const HeroPanel = ({ children }) => (
  <Card style={styles.panel}>{children}</Card>
);

const styles = StyleSheet.create({
  panel: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
    paddingTop: 0,
    borderRadius: 0,
  },
});

export default HeroPanel;
