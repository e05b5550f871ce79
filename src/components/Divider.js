import { View } from 'react-native';
import createThemedStyles from '../styles/createThemedStyles';

const Divider = ({ style }) => {
  const styles = useStyles();

  return <View style={[styles.divider, style]} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

export default Divider;
