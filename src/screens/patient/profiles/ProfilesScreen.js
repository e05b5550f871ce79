import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import ListSkeleton from '../../../components/ListSkeleton';
import OfflineNotice from '../../../components/OfflineNotice';
import ProfileInvitation from '../../../components/profiles/ProfileInvitation';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useProfilesQuery from '../../../hooks/useProfilesQuery';
import { MAX_PROFILE_COUNT } from '../../../utils/profiles';
import ProfileCard from './ProfileCard';

const ProfilesScreen = ({ navigation }) => {
  const { t } = useTranslation('profiles');
  const query = useProfilesQuery();
  const canAddProfile = query.currentData?.length < MAX_PROFILE_COUNT;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('list.title')} />}
      footer={
        canAddProfile && (
          <Button
            icon="plus"
            label={t('new.dependantTitle')}
            onPress={() => navigation.navigate('ProfileForm')}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton rowCount={3} leading="avatar" />}
      >
        {profiles => (
          <>
            <ProfileInvitation />
            {profiles.map(profile => (
              <ProfileCard key={profile.id} profile={profile} />
            ))}
            {profiles.every(({ relationship }) => relationship === 'self') && (
              <EmptyState
                illustration={<SpotIllustration icon="account-heart-outline" />}
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
              />
            )}
            {!canAddProfile && (
              <Banner
                tone="neutral"
                message={t('common:errors.too_many_profiles')}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default ProfilesScreen;
