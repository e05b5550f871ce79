import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import useRequestId from '../../hooks/useRequestId';
import { saveProfile } from '../../sync/profiles';
import AppText from '../AppText';
import Button from '../Button';
import BottomSheet from '../sheets/BottomSheet';
import ProfileFields from './ProfileFields';

/** Adds a profile without leaving the current flow. Closing the sheet keeps what was typed. */
const NewProfileSheet = ({ isVisible, isSelf = false, onClose, onSaved }) => {
  const { t } = useTranslation('profiles');
  const dispatch = useDispatch();
  const [profileId, renewProfileId] = useRequestId();
  const form = useForm({
    defaultValues: {
      firstName: '',
      lastName: '',
      birthDate: null,
      relationship: isSelf ? 'self' : null,
    },
  });

  const submitProfile = form.handleSubmit(fields => {
    dispatch(saveProfile(profileId, fields));
    onSaved?.(profileId);
    onClose();
    form.reset();
    renewProfileId();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(isSelf ? 'new.selfTitle' : 'new.dependantTitle')}
      onClose={onClose}
    >
      <AppText variant="secondary" color="textMuted">
        {t('new.explanation')}
      </AppText>
      <ProfileFields form={form} isSelf={isSelf} />
      <Button label={t('common:actions.save')} onPress={submitProfile} />
    </BottomSheet>
  );
};

export default NewProfileSheet;
