import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import useOpeningStatus from '../../../hooks/useOpeningStatus';
import { formatOpeningStatus } from '../../../utils/openingStatus';
import { callPhoneNumber } from '../../../utils/phoneCalls';

const PharmacyThreadHeader = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');
  const status = useOpeningStatus(pharmacy);

  return (
    <ScreenHeader
      title={pharmacy.name}
      subtitle={status && formatOpeningStatus(status)}
      actions={
        pharmacy.phone && (
          <IconButton
            icon="phone-outline"
            label={t('call.action')}
            onPress={() => callPhoneNumber(pharmacy.phone)}
          />
        )
      }
    />
  );
};

export default PharmacyThreadHeader;
