import { useTranslation } from 'react-i18next';

import { useGetStaffPharmacyQuery } from '../../../api/pharmacies';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import ListRow from '../../../components/ListRow';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import {
  formatExceptionDates,
  formatIntervals,
} from '../../../utils/openingHours';
import ClosedDayBanner from './ClosedDayBanner';

const OpeningExceptionListScreen = ({ navigation }) => {
  const { t } = useTranslation('pharmacies');
  const query = useGetStaffPharmacyQuery();
  const openEditor = exception =>
    navigation.navigate('OpeningExceptionEditor', { exception });

  const renderException = exception => {
    const isOpen = exception.intervals.length > 0;
    return (
      <Card key={exception.id}>
        <ListRow
          icon={isOpen ? 'calendar-clock-outline' : 'calendar-remove-outline'}
          tone={isOpen ? 'success' : 'danger'}
          title={formatExceptionDates(exception)}
          subtitle={[formatIntervals(exception.intervals), exception.label]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => openEditor(exception)}
        />
      </Card>
    );
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('exceptions.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('exceptions.add')}
          onPress={() => openEditor(null)}
        />
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <ClosedDayBanner />
      <QueryBoundary query={query}>
        {({ openingExceptions }) =>
          openingExceptions.length > 0 ? (
            openingExceptions.map(renderException)
          ) : (
            <EmptyState
              illustration={
                <SpotIllustration icon="calendar-star-outline" tone="primary" />
              }
              title={t('exceptions.emptyTitle')}
              message={t('exceptions.emptyMessage')}
            />
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default OpeningExceptionListScreen;
