import { useTranslation } from 'react-i18next';

import { usePageStaffAdviceInfiniteQuery } from '../../../api/advice';
import AdviceEmptyState from '../../../components/advice/AdviceEmptyState';
import Button from '../../../components/Button';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StaffAdviceCard from './StaffAdviceCard';
import ListSkeleton from '../../../components/ListSkeleton';

const StaffAdviceListScreen = ({ navigation }) => {
  const { t } = useTranslation('advice');
  const query = usePageStaffAdviceInfiniteQuery(
    {},
    { refetchOnMountOrArgChange: true },
  );
  const openEditor = advice => navigation.navigate('AdviceEditor', { advice });

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <Button
          icon="pencil-outline"
          label={t('editor.create')}
          onPress={() => openEditor(null)}
        />
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton leading={null} lineCount={3} />}
        renderItem={({ item }) => (
          <StaffAdviceCard advice={item} onPress={() => openEditor(item)} />
        )}
        empty={<AdviceEmptyState message={t('empty.staffMessage')} />}
      />
    </Screen>
  );
};

export default StaffAdviceListScreen;
