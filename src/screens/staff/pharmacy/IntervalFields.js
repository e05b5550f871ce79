import { get, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormTimeField from '../../../components/form/FormTimeField';
import SwitchRow from '../../../components/form/SwitchRow';
import IconButton from '../../../components/IconButton';
import TextLink from '../../../components/TextLink';
import { spacing } from '../../../styles/metrics';
import { MAX_INTERVALS_PER_DAY } from '../../../utils/openingHours';

const DEFAULT_INTERVAL = { opens: '09:00', closes: '19:00' };
const EMPTY_INTERVAL = { opens: '', closes: '' };

/** Edits the field array `name` of `{opens, closes}`. An empty array is a closed day. */
const IntervalFields = ({ control, name, title, action }) => {
  const { t } = useTranslation('pharmacies');
  const { fields, append, remove, replace } = useFieldArray({ control, name });
  const isOpen = fields.length > 0;

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <SwitchRow
        title={title}
        subtitle={isOpen ? undefined : t('opening.closed')}
        value={isOpen}
        onChange={isEnabled => replace(isEnabled ? [DEFAULT_INTERVAL] : [])}
      />
      {fields.map((field, index) => (
        <View key={field.id} style={styles.interval}>
          <FormTimeField
            control={control}
            name={`${name}.${index}.opens`}
            label={t('hours.opens')}
            style={styles.time}
          />
          <FormTimeField
            control={control}
            name={`${name}.${index}.closes`}
            label={t('hours.closes')}
            allowsEndOfDay
            validate={(closes, values) =>
              closes !== get(values, `${name}.${index}.opens`) ||
              t('hours.emptyInterval')
            }
            style={styles.time}
          />
          <IconButton
            icon="close"
            color="textMuted"
            label={t('hours.removeInterval')}
            onPress={() => remove(index)}
            style={styles.removeButton}
          />
        </View>
      ))}
      {isOpen && (
        <View style={styles.links}>
          {fields.length < MAX_INTERVALS_PER_DAY && (
            <TextLink
              label={t('hours.addInterval')}
              onPress={() => append(EMPTY_INTERVAL)}
            />
          )}
          {action && <TextLink {...action} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  interval: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  time: { flex: 1 },
  removeButton: { marginTop: spacing.md, marginHorizontal: -spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
});

export default IntervalFields;
