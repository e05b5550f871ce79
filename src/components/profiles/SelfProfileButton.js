import { useState } from 'react';
import { useSelector } from 'react-redux';

import usePendingAction from '../../hooks/usePendingAction';
import { selectIsSelfProfileMissing } from '../../redux/selectors/profiles';
import Button from '../Button';
import NewProfileSheet from './NewProfileSheet';

/** A button whose action needs the account holder's name, and asks for it first when it is missing. */
const SelfProfileButton = ({ onPress, isLoading, ...buttonProps }) => {
  const isProfileMissing = useSelector(selectIsSelfProfileMissing);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [runAction, isPending] = usePendingAction(onPress);

  return (
    <>
      <Button
        isLoading={isLoading || isPending}
        onPress={isProfileMissing ? () => setIsSheetVisible(true) : runAction}
        {...buttonProps}
      />
      <NewProfileSheet
        isSelf
        isVisible={isSheetVisible}
        onSaved={runAction}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default SelfProfileButton;
