import { useSelector } from 'react-redux';

import { selectPreferences } from '../redux/slices/preferencesSlice';
import { selectIsRestoring, selectUser } from '../redux/slices/sessionSlice';
import ThemeProvider from '../styles/ThemeProvider';
import AuthNavigator from './AuthNavigator';
import LockGate from './LockGate';
import PatientNavigator from './PatientNavigator';
import StaffNavigator from './StaffNavigator';
import ThemedNavigation from './ThemedNavigation';

const RootNavigator = () => {
  const isRestoring = useSelector(selectIsRestoring);
  const user = useSelector(selectUser);
  const { colorScheme } = useSelector(selectPreferences);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <LockGate>
        <ThemedNavigation>
          {!isRestoring && !user && <AuthNavigator />}
          {user?.role === 'patient' && <PatientNavigator />}
          {user?.role === 'pharmacist' && <StaffNavigator />}
        </ThemedNavigation>
      </LockGate>
    </ThemeProvider>
  );
};

export default RootNavigator;
