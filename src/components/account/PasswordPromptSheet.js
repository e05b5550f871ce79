import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import BottomSheet from '../sheets/BottomSheet';
import PasswordPrompt from './PasswordPrompt';

/** Confirms a sensitive action with the password. Other props go to PasswordPrompt. The owner closes it. */
const PasswordPromptSheet = ({
  isVisible,
  title,
  message,
  onClose,
  ...promptProps
}) => (
  <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
    <AppText color="textMuted" style={styles.message}>
      {message}
    </AppText>
    <PasswordPrompt {...promptProps} />
  </BottomSheet>
);

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});

export default PasswordPromptSheet;
