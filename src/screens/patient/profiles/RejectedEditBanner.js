import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import {
  selectServerProfiles,
  selectUnsentEdit,
} from '../../../redux/selectors/profiles';
import { discardRejectedEdits } from '../../../sync/outbox/profileHandler';
import { getErrorMessage } from '../../../utils/errors';

/** Says why the server refused an edit. A profile that the server lacks has no version to return to. */
const RejectedEditBanner = ({ profileId, onDiscarded }) => {
  const { t } = useTranslation('profiles');
  const dispatch = useDispatch();
  const edit = useSelector(state => selectUnsentEdit(state, profileId));
  const serverProfiles = useSelector(selectServerProfiles);
  if (!edit?.error) {
    return null;
  }

  const discardEdit = () => {
    dispatch(discardRejectedEdits(profileId));
    onDiscarded();
  };
  const isOnServer = serverProfiles.some(({ id }) => id === profileId);

  return (
    <Banner
      tone="danger"
      title={t('rejected.title')}
      message={getErrorMessage(edit.error)}
      action={
        isOnServer && { label: t('rejected.discard'), onPress: discardEdit }
      }
    />
  );
};

export default RejectedEditBanner;
