import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import NewProfileSheet from '../../../components/profiles/NewProfileSheet';
import { selectSelfProfile } from '../../../redux/selectors/profiles';
import Composer from '../../common/messaging/Composer';

/** Asks for the account holder's name first, because the team identifies a thread by it. */
const PatientComposer = ({ conversation }) => {
  const { t } = useTranslation('messaging');
  const profile = useSelector(selectSelfProfile);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {profile ? (
        <Composer conversation={conversation} />
      ) : (
        <Button
          label={t('composer.addName')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <NewProfileSheet
        isSelf
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default PatientComposer;
