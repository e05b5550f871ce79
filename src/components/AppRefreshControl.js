import { RefreshControl } from 'react-native';
import usePendingAction from '../hooks/usePendingAction';
import useTheme from '../styles/useTheme';

/**
 * Spins until the promise of `onRefresh` settles, and never for a background
 * refetch. On Android the scroll view passes itself through `controlProps`.
 */
const AppRefreshControl = ({ onRefresh, ...controlProps }) => {
  const { colors } = useTheme();
  const [handleRefresh, isRefreshing] = usePendingAction(onRefresh);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
};

export default AppRefreshControl;
