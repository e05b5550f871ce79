import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  const [isClosing, closeScreen] = useFormClosing();

  const submitProfile = fields => {
    dispatch(saveProfile(profileId, fields));
    closeScreen();
  };

  return (
    <EditorLayout
      form={form}
      background="surface"
      header={
        <ScreenHeader
          title={profile ? formatFullName(profile) : t('new.dependantTitle')}
        />
      }
      isClosing={isClosing}
      onSubmit={submitProfile}
      contentStyle={styles.content}
    >
      <RejectedEditBanner profileId={profileId} onDiscarded={closeScreen} />
      <AppText variant="secondary" color="textMuted">
        {t('new.explanation')}
      </AppText>
      <ProfileFields form={form} isSelf={isSelf} />
      {profile && !isSelf && (
        <DeleteProfileButton profile={profile} onDeleted={closeScreen} />
      )}
    </EditorLayout>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

export default ProfileFormScreen;
