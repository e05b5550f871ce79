import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import DebouncedSearchField from '../../../components/form/DebouncedSearchField';
import { spacing } from '../../../styles/metrics';

/** `name` is the query parameter that takes `value` while the chip is selected. */
const FILTERS = [
  { name: 'openNow', value: true, labelKey: 'filters.openNow' },
  ...['vaccination', 'screening', 'follow_up'].map(category => ({
    name: 'service',
    value: category,
    labelKey: `appointments:categories.${category}`,
  })),
  { name: 'loyalty', value: true, labelKey: 'filters.loyalty' },
];

const DirectoryFilters = ({ directory }) => {
  const { t } = useTranslation('pharmacies');
  const { filters, hasFilters, setFilters, setSearch } = directory;

  const toggleFilter = (name, value) =>
    setFilters({
      ...filters,
      [name]: filters[name] === value ? undefined : value,
    });

  return (
    <View>
      <DebouncedSearchField
        placeholder={t('search')}
        onSearch={setSearch}
        style={styles.search}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('filters.all')}
          isSelected={!hasFilters}
          onPress={() => setFilters({})}
        />
        {FILTERS.map(({ name, value, labelKey }) => (
          <Chip
            key={labelKey}
            label={t(labelKey)}
            isSelected={filters[name] === value}
            onPress={() => toggleFilter(name, value)}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  search: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

export default DirectoryFilters;
