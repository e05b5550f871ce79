import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OfflineNotice from '../../../components/OfflineNotice';
import ProfileChips from '../../../components/profiles/ProfileChips';
import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';
import UnderlineTabs from '../../../components/UnderlineTabs';
import useHealthRecordsQuery from '../../../hooks/useHealthRecordsQuery';
import useProfilesQuery from '../../../hooks/useProfilesQuery';
import { HEALTH_CATEGORIES } from '../../../utils/healthRecords';
import HealthShortcuts from './HealthShortcuts';
import MissingProfileState from './MissingProfileState';
import RecordList from './RecordList';
import SyncNotices from './SyncNotices';
import HeaderButton from '../../../components/HeaderButton';

const HealthScreen = ({ navigation }) => {
  const { t } = useTranslation('health');
  const profilesQuery = useProfilesQuery();
  const recordsQuery = useHealthRecordsQuery();
  const [category, setCategory] = useState('treatments');
  const [profileId, setProfileId] = useState(null);
  const profiles = profilesQuery.currentData;
  const profile = profiles?.find(({ id }) => id === profileId) ?? profiles?.[0];

  const openForm = recordId =>
    navigation.navigate('HealthRecordForm', {
      type: HEALTH_CATEGORIES[category].recordType,
      profileId: profile.id,
      recordId,
    });

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          actions={
            <>
              <HeaderButton
                variant="tinted"
                isPaired
                icon="shield-account-outline"
                label={t('sharing:title')}
                onPress={() => navigation.navigate('Sharing')}
              />
              <HeaderButton
                isPaired
                icon="plus"
                label={t('common:actions.add')}
                disabled={!profile || !recordsQuery.currentData}
                onPress={() => openForm()}
              />
            </>
          }
        >
          <UnderlineTabs
            options={Object.keys(HEALTH_CATEGORIES).map(value => ({
              value,
              label: t(`tabs.${value}`),
            }))}
            value={category}
            onChange={setCategory}
          />
        </TabHeader>
      }
    >
      {profiles?.length === 0 ? (
        <MissingProfileState />
      ) : (
        <RecordList
          key={category}
          query={profiles ? recordsQuery : profilesQuery}
          category={category}
          profile={profile}
          onOpenForm={openForm}
          header={
            <>
              {profiles?.length > 1 && (
                <ProfileChips
                  profiles={profiles}
                  value={profile.id}
                  onChange={setProfileId}
                />
              )}
              {profile && recordsQuery.currentData?.length > 0 && (
                <HealthShortcuts
                  profile={profile}
                  records={recordsQuery.currentData}
                />
              )}
              <OfflineNotice query={recordsQuery} />
              <SyncNotices />
            </>
          }
        />
      )}
    </Screen>
  );
};

export default HealthScreen;
