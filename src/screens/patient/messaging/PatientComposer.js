import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import NewProfileSheet from '../../../components/profiles/NewProfileSheet';
import { selectIsSelfProfileMissing } from '../../../redux/selectors/profiles';
import Composer from '../../common/messaging/Composer';

/** Asks for the account holder's name first, because the team identifies a thread by it. */
const PatientComposer = ({ conversation }) => {
  const { t } = useTranslation('messaging');
  const isProfileMissing = useSelector(selectIsSelfProfileMissing);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {isProfileMissing ? (
        <Button
          label={t('composer.addName')}
          onPress={() => setIsSheetVisible(true)}
        />
      ) : (
        <Composer conversation={conversation} />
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
