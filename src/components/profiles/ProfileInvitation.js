import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '../Card';
import ListRow from '../ListRow';
import NewProfileSheet from './NewProfileSheet';
import { selectSelfProfile } from '../../redux/selectors/profiles';

const ProfileInvitation = () => {
  const { t } = useTranslation('home');
  const profile = useSelector(selectSelfProfile);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {!profile && (
        <Card>
          <ListRow
            icon="account-edit-outline"
            tone="info"
            title={t('invitation.title')}
            subtitle={t('invitation.message')}
            onPress={() => setIsSheetVisible(true)}
          />
        </Card>
      )}
      <NewProfileSheet
        isSelf
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default ProfileInvitation;
