import { useTranslation } from 'react-i18next';

import { usePagePharmacyAdviceInfiniteQuery } from '../../../api/advice';
import AdviceCard from '../../../components/advice/AdviceCard';
import AdviceEmptyState from '../../../components/advice/AdviceEmptyState';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ListSkeleton from '../../../components/ListSkeleton';

const AdviceListScreen = ({ route }) => {
  const { pharmacyId, pharmacyName } = route.params;
  const { t } = useTranslation('advice');
  const query = usePagePharmacyAdviceInfiniteQuery({ pharmacyId });

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={pharmacyName} />}
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton lineCount={3} />}
        renderItem={({ item }) => (
          <AdviceCard advice={item} pharmacyName={pharmacyName} />
        )}
        empty={<AdviceEmptyState message={t('empty.patientMessage')} />}
      />
    </Screen>
  );
};

export default AdviceListScreen;
