import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Logo from '../components/Logo';
import SheetProvider from '../components/sheets/SheetProvider';
import {
  selectIsInBackground,
  selectIsLocked,
} from '../redux/slices/lockSlice';
import { selectUser } from '../redux/slices/sessionSlice';
import LockScreen from '../screens/auth/LockScreen';
import createThemedStyles from '../styles/createThemedStyles';

/** Replaces `children` with the lock screen. They stay mounted, so unlocking returns to the same state. */
const LockGate = ({ children }) => {
  const styles = useStyles();
  const user = useSelector(selectUser);
  const isLocked = useSelector(selectIsLocked);
  const isInBackground = useSelector(selectIsInBackground);

  // The cover fills the first frames after a resume, until the lock is decided.
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={isLocked ? styles.hidden : styles.content}
      >
        {children}
      </View>
      {isLocked && user && (
        <SheetProvider>
          <LockScreen />
        </SheetProvider>
      )}
      {isInBackground && (
        <View
          testID="privacy-cover"
          style={[StyleSheet.absoluteFill, styles.cover]}
        >
          <Logo size={96} />
        </View>
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  hidden: { display: 'none' },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));

export default LockGate;
