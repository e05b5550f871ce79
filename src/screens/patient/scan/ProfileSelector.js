import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldMessage from '../../../components/form/FieldMessage';
import NewProfileSheet from '../../../components/profiles/NewProfileSheet';
import Skeleton from '../../../components/Skeleton';
import useProfilesQuery from '../../../hooks/useProfilesQuery';
import { radii, spacing } from '../../../styles/metrics';
import { formatShortName, MAX_PROFILE_COUNT } from '../../../utils/profiles';
import ProfileTile from './ProfileTile';
import InlineQueryFallback from '../../../components/InlineQueryFallback';

/** The form's `profileId` field. A missing profile is added in a sheet. */
const ProfileSelector = ({ control }) => {
  const { t } = useTranslation('scan');
  const query = useProfilesQuery();
  const profiles = query.currentData;
  const [openSheet, setOpenSheet] = useState(null);
  const { field, fieldState } = useController({
    control,
    name: 'profileId',
    rules: { required: t('review.profileRequired') },
  });
  const sheetProps = {
    onSaved: field.onChange,
    onClose: () => setOpenSheet(null),
  };

  return (
    <>
      {profiles ? (
        <View style={styles.grid}>
          {!profiles.some(profile => profile.relationship === 'self') && (
            <ProfileTile
              icon="account-outline"
              label={t('profiles:me')}
              onPress={() => setOpenSheet('self')}
            />
          )}
          {profiles.map(profile => (
            <ProfileTile
              key={profile.id}
              profile={profile}
              label={formatShortName(profile)}
              isSelected={profile.id === field.value}
              onPress={() => field.onChange(profile.id)}
            />
          ))}
          {profiles.length < MAX_PROFILE_COUNT && (
            <ProfileTile
              icon="plus"
              label={t('common:actions.add')}
              onPress={() => setOpenSheet('dependant')}
            />
          )}
        </View>
      ) : (
        <InlineQueryFallback
          query={query}
          skeleton={<Skeleton height={96} radius={radii.card} />}
        />
      )}
      <FieldMessage error={fieldState.error?.message} />
      <NewProfileSheet
        isSelf
        isVisible={openSheet === 'self'}
        {...sheetProps}
      />
      <NewProfileSheet isVisible={openSheet === 'dependant'} {...sheetProps} />
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});

export default ProfileSelector;
