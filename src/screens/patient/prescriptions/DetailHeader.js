import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { selectProfile } from '../../../redux/selectors/profiles';
import { formatPrescriptionName } from '../../../utils/prescriptionTexts';

/** Without `onDelete`, the header offers no deletion. */
const DetailHeader = ({ profileId, subtitle, onDelete }) => {
  const { t } = useTranslation('prescriptions');
  const profile = useSelector(state => selectProfile(state, profileId));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ScreenHeader
        title={formatPrescriptionName(profile)}
        subtitle={subtitle}
        actions={
          onDelete && (
            <IconButton
              icon="trash-can-outline"
              label={t('delete.action')}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isVisible={isConfirming && Boolean(onDelete)}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DetailHeader;
