import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import Button from '../Button';
import BottomSheet from './BottomSheet';

/** Stays open, with progress, while `onConfirm` is pending. The owner closes it. */
const ConfirmSheet = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={onClose}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});

export default ConfirmSheet;
