import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsContentVisible } from '../redux/slices/lockSlice';

/** Unlike `useIsFocused`, false in the background and behind the lock screen. */
const useIsScreenVisible = () => {
  const isFocused = useIsFocused();
  return useSelector(selectIsContentVisible) && isFocused;
};

export default useIsScreenVisible;
