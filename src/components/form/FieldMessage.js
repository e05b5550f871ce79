import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFontScale from '../../hooks/useFontScale';
import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import Icon from '../Icon';

/** The line under a field: its `error`, otherwise its `hint`. */
const FieldMessage = ({ error, hint, style }) => {
  const { fontScale } = useFontScale();
  useAnnouncement(error);

  if (!error && !hint) {
    return null;
  }

  return (
    <View style={[styles.message, style]}>
      {error ? (
        <Icon
          name="alert-circle-outline"
          size={16 * fontScale}
          color="danger"
          style={{ marginTop: 2 * fontScale }}
        />
      ) : null}
      <AppText
        role={error ? 'alert' : undefined}
        variant="secondary"
        color={error ? 'danger' : 'textMuted'}
        style={styles.text}
      >
        {error || hint}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginTop: 6,
  },
  text: { flex: 1 },
});

export default FieldMessage;
