import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import ScanIllustration from '../../../components/illustrations/ScanIllustration';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import ProfileChips from '../../../components/profiles/ProfileChips';
import Screen from '../../../components/Screen';
import ScrollScreen from '../../../components/ScrollScreen';
import TabHeader from '../../../components/TabHeader';
import UnderlineTabs from '../../../components/UnderlineTabs';
import useProfilesQuery from '../../../hooks/useProfilesQuery';
import PrescriptionCard from './PrescriptionCard';
import usePrescriptionList, { STATUS_GROUPS } from './usePrescriptionList';
import HeaderButton from '../../../components/HeaderButton';
import ListSkeleton from '../../../components/ListSkeleton';

const renderCard = ({ item }) => <PrescriptionCard prescription={item} />;

/** The filters are route parameters, so that saving a scan can reset them. */
const PrescriptionListScreen = ({ navigation, route }) => {
  const { t } = useTranslation('prescriptions');
  const profiles = useProfilesQuery().currentData ?? [];
  const statusGroup = route.params?.statusGroup ?? 'all';
  const profileId =
    profiles.find(({ id }) => id === route.params?.profileId)?.id ?? null;
  const { query, items } = usePrescriptionList({ statusGroup, profileId });
  const isAccountEmpty =
    statusGroup === 'all' && !profileId && items?.length === 0;
  const scanAction = {
    label: t('list.scan'),
    icon: 'line-scan',
    onPress: () => navigation.navigate('ScanCamera'),
  };

  if (isAccountEmpty) {
    return (
      <ScrollScreen
        header={<TabHeader title={t('list.title')} />}
        onRefresh={query.refetch}
      >
        <EmptyState
          illustration={<ScanIllustration />}
          title={t('list.empty.title')}
          message={t('list.empty.message')}
          action={scanAction}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('list.title')}
          actions={<HeaderButton {...scanAction} />}
        >
          <UnderlineTabs
            options={Object.keys(STATUS_GROUPS).map(value => ({
              value,
              label: t(`list.groups.${value}`),
            }))}
            value={statusGroup}
            onChange={value => navigation.setParams({ statusGroup: value })}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton leading="page" lineCount={2} hasBadge />}
        items={items}
        renderItem={renderCard}
        header={
          <>
            {profiles.length > 1 && (
              <ProfileChips
                includesEveryone
                profiles={profiles}
                value={profileId}
                onChange={value => navigation.setParams({ profileId: value })}
              />
            )}
            <OfflineNotice query={query} />
          </>
        }
        empty={
          <EmptyState
            illustration={
              <SpotIllustration icon="file-search-outline" tone="primary" />
            }
            title={t('list.noMatch.title')}
            message={t('list.noMatch.message')}
            action={{
              label: t('list.noMatch.action'),
              onPress: () => navigation.replaceParams({}),
            }}
          />
        }
      />
    </Screen>
  );
};

export default PrescriptionListScreen;
