import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import EditorLayout from '../../../components/EditorLayout';
import ProfileFields from '../../../components/profiles/ProfileFields';
import ScreenHeader from '../../../components/ScreenHeader';
import useFormClosing from '../../../hooks/useFormClosing';
import useRecordId from '../../../hooks/useRecordId';
import { selectProfile } from '../../../redux/selectors/profiles';
import { spacing } from '../../../styles/metrics';
import { saveProfile } from '../../../sync/profiles';
import { formatFullName } from '../../../utils/names';
import DeleteProfileButton from './DeleteProfileButton';
import RejectedEditBanner from './RejectedEditBanner';
import Card from '../../../components/Card';
import ProfileAvatar from '../../../components/profiles/ProfileAvatar';

const EMPTY_FIELDS = {
  firstName: '',
  lastName: '',
  birthDate: null,
  relationship: null,
};

/** Edits the profile `route.params.profileId`, or adds a dependant without that parameter. */
const ProfileFormScreen = ({ route }) => {
  const { t } = useTranslation('profiles');
  const dispatch = useDispatch();
  const profileId = useRecordId(route.params?.profileId);
  // A snapshot, so that saving or deleting does not change the screen while it closes.
  const [profile] = useState(
    useSelector(state => selectProfile(state, profileId)),
  );
  const isSelf = profile?.relationship === 'self';
  const form = useForm({ defaultValues: profile ?? EMPTY_FIELDS });
  const { firstName, lastName } = useWatch({ control: form.control });
  const [isClosing, closeScreen] = useFormClosing();

  const submitProfile = fields => {
    dispatch(saveProfile(profileId, fields));
    closeScreen();
  };

  return (
    <EditorLayout
      form={form}
      header={
        <ScreenHeader
          title={profile ? formatFullName(profile) : t('new.dependantTitle')}
        />
      }
      isClosing={isClosing}
      onSubmit={submitProfile}
    >
      <RejectedEditBanner profileId={profileId} onDiscarded={closeScreen} />
      <Card>
        <View style={styles.introduction}>
          <ProfileAvatar
            profile={{ firstName: firstName.trim(), lastName: lastName.trim() }}
            size={80}
          />
          <AppText variant="secondary" color="textMuted" align="center">
            {t('new.explanation')}
          </AppText>
        </View>
        <ProfileFields form={form} isSelf={isSelf} />
      </Card>
      {profile && !isSelf && (
        <DeleteProfileButton profile={profile} onDeleted={closeScreen} />
      )}
    </EditorLayout>
  );
};

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
});

export default ProfileFormScreen;
