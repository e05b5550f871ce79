import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

// The header arrow and Android's button dispatch GO_BACK; the swipe gesture dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isDirty`, asks before a back action removes the screen. Other actions pass. */
const DiscardGuard = ({ isDirty, title, message }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={title ?? t('discard.title')}
      message={message ?? t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
