import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../utils/errors';
import Banner from './Banner';
import ListSkeleton from './ListSkeleton';

/** A `QueryFallback` of the size of one card, for a query that feeds only a part of a screen. */
const InlineQueryFallback = ({
  query,
  skeleton = <ListSkeleton rowCount={1} />,
}) => {
  const { t } = useTranslation();

  return query.error ? (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={getErrorMessage(query.error)}
      action={{ label: t('actions.retry'), onPress: query.refetch }}
    />
  ) : (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      {skeleton}
    </View>
  );
};

export default InlineQueryFallback;
