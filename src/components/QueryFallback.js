import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

/** What stands in for the content of a `query` that has no data: its error, or `skeleton`. */
const QueryFallback = ({ query, skeleton = <ListSkeleton /> }) => {
  const { t } = useTranslation();

  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.loading}
    >
      {skeleton}
    </View>
  );
};

const styles = StyleSheet.create({
  loading: { flexGrow: 1, gap: spacing.md },
});

export default QueryFallback;
