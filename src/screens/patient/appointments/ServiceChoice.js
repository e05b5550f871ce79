import { useTranslation } from 'react-i18next';

import ServiceRow from '../../../components/appointments/ServiceRow';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import QueryBoundary from '../../../components/QueryBoundary';
import SectionHeader from '../../../components/SectionHeader';

const ServiceChoice = ({ query, onSelect }) => {
  const { t } = useTranslation('appointments');

  return (
    <QueryBoundary query={query}>
      {services =>
        services.length > 0 ? (
          <>
            <SectionHeader title={t('services.choose')} />
            {services.map(service => (
              <Card key={service.id}>
                <ServiceRow
                  service={service}
                  onPress={() => onSelect(service.id)}
                />
              </Card>
            ))}
          </>
        ) : (
          <EmptyState
            illustration={
              <SpotIllustration icon="calendar-blank-outline" tone="primary" />
            }
            title={t('services.emptyTitle')}
            message={t('services.emptyMessage')}
          />
        )
      }
    </QueryBoundary>
  );
};

export default ServiceChoice;
