import { useTranslation } from 'react-i18next';

import { useListStaffServicesQuery } from '../../../api/services';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import StaffServiceCard from './StaffServiceCard';
import ListSkeleton from '../../../components/ListSkeleton';

const ServiceListScreen = ({ navigation }) => {
  const { t } = useTranslation('agenda');
  const query = useListStaffServicesQuery();

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('service.listTitle')} />}
      footer={
        <Button
          icon="plus"
          label={t('service.add')}
          onPress={() => navigation.navigate('ServiceEditor', {})}
        />
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton rowCount={3} lineCount={4} />}
      >
        {services =>
          services.length > 0 ? (
            services.map(service => (
              <StaffServiceCard key={service.id} service={service} />
            ))
          ) : (
            <EmptyState
              illustration={<SpotIllustration icon="needle" tone="primary" />}
              title={t('service.emptyTitle')}
              message={t('service.emptyMessage')}
            />
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default ServiceListScreen;
