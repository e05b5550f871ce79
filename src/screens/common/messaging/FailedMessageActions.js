import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { removeEntry, retryEntry } from '../../../sync/outbox/entries';
import { getErrorMessage } from '../../../utils/errors';

/** Only a rejected message can be deleted: one that is merely waiting may have reached the server. */
const FailedMessageActions = ({ message: { entryId, error } }) => {
  const { t } = useTranslation('messaging');
  const dispatch = useDispatch();

  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color={error ? 'danger' : 'textMuted'}
        align="right"
      >
        {error ? getErrorMessage(error) : t('thread.willRetry')}
      </AppText>
      {error && (
        <Button
          variant="dangerText"
          size="compact"
          label={t('common:actions.delete')}
          onPress={() => dispatch(removeEntry(entryId))}
        />
      )}
      <Button
        variant="text"
        size="compact"
        icon="refresh"
        label={t('common:actions.retry')}
        onPress={() => dispatch(retryEntry(entryId))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});

export default FailedMessageActions;
