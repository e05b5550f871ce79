import { get } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormTimeField from './FormTimeField';
import { spacing } from '../../styles/metrics';
import RemoveFieldButton from './RemoveFieldButton';

export const EMPTY_INTERVAL = { opens: '', closes: '' };

/** Edits the `{opens, closes}` at `name`. `labels` has the same keys. */
const IntervalRow = ({ control, name, labels, onRemove }) => {
  const { t } = useTranslation('pharmacies');

  return (
    <View style={styles.interval}>
      <FormTimeField
        control={control}
        name={`${name}.opens`}
        label={labels.opens}
        style={styles.time}
      />
      <FormTimeField
        control={control}
        name={`${name}.closes`}
        label={labels.closes}
        allowsEndOfDay
        validate={(closes, values) =>
          closes !== get(values, `${name}.opens`) || t('hours.emptyInterval')
        }
        style={styles.time}
      />
      {onRemove && (
        <RemoveFieldButton
          label={t('hours.removeInterval')}
          onPress={onRemove}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  interval: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  time: { flex: 1 },
});

export default IntervalRow;
