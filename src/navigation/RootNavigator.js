import { useSelector } from 'react-redux';

import { selectIsRestoring, selectUser } from '../redux/slices/sessionSlice';
import ThemeProvider from '../styles/ThemeProvider';
import AuthNavigator from './AuthNavigator';
import PatientNavigator from './PatientNavigator';
import StaffNavigator from './StaffNavigator';
import ThemedNavigation from './ThemedNavigation';

const RootNavigator = () => {
  const isRestoring = useSelector(selectIsRestoring);
  const user = useSelector(selectUser);

  return (
    <ThemeProvider colorScheme="system">
      <ThemedNavigation>
        {!isRestoring && !user && <AuthNavigator />}
        {user?.role === 'patient' && <PatientNavigator />}
        {user?.role === 'pharmacist' && <StaffNavigator />}
      </ThemedNavigation>
    </ThemeProvider>
  );
};

export default RootNavigator;
