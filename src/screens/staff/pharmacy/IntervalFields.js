import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IntervalRow, {
  EMPTY_INTERVAL,
} from '../../../components/form/IntervalRow';
import SwitchRow from '../../../components/form/SwitchRow';
import TextLink from '../../../components/TextLink';
import { spacing } from '../../../styles/metrics';
import { MAX_INTERVALS_PER_DAY } from '../../../utils/openingHours';

const DEFAULT_INTERVAL = { opens: '09:00', closes: '19:00' };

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
        <IntervalRow
          key={field.id}
          control={control}
          name={`${name}.${index}`}
          labels={{ opens: t('hours.opens'), closes: t('hours.closes') }}
          onRemove={() => remove(index)}
        />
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
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
});

export default IntervalFields;
