import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DeleteButton from '../../../components/DeleteButton';
import ScreenHeader from '../../../components/ScreenHeader';
import { selectProfile } from '../../../redux/selectors/profiles';
import { formatPrescriptionName } from '../../../utils/prescriptionTexts';

/** Without `onDelete`, the header offers no deletion. */
const DetailHeader = ({ profileId, subtitle, onDelete }) => {
  const { t } = useTranslation('prescriptions');
  const profile = useSelector(state => selectProfile(state, profileId));

  return (
    <ScreenHeader
      title={formatPrescriptionName(profile)}
      subtitle={subtitle}
      actions={
        onDelete && (
          <DeleteButton
            label={t('delete.action')}
            title={t('delete.title')}
            message={t('delete.message')}
            onDelete={onDelete}
          />
        )
      }
    />
  );
};

export default DetailHeader;
