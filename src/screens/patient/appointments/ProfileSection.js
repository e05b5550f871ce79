import { useTranslation } from 'react-i18next';

import InlineQueryFallback from '../../../components/InlineQueryFallback';
import ProfileChips from '../../../components/profiles/ProfileChips';
import SectionHeader from '../../../components/SectionHeader';
import { MAX_PROFILE_COUNT } from '../../../utils/profiles';

const ProfileSection = ({ query, value, onChange, onAdd }) => {
  const { t } = useTranslation('appointments');
  const profiles = query.currentData;

  return (
    <>
      <SectionHeader
        title={t('booking.profile')}
        action={
          profiles?.length < MAX_PROFILE_COUNT && {
            label: t('booking.addProfile'),
            onPress: onAdd,
          }
        }
      />
      {profiles ? (
        <ProfileChips profiles={profiles} value={value} onChange={onChange} />
      ) : (
        <InlineQueryFallback query={query} />
      )}
    </>
  );
};

export default ProfileSection;
