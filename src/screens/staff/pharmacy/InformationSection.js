import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import useOpeningStatus from '../../../hooks/useOpeningStatus';
import { formatOpeningStatus } from '../../../utils/openingStatus';
import PhoneSheet from './PhoneSheet';

const InformationSection = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');
  const navigation = useNavigation();
  const status = useOpeningStatus(pharmacy);
  const [isEditingPhone, setIsEditingPhone] = useState(false);
  const { openingHours, openingExceptions, phone } = pharmacy;

  return (
    <>
      <RowGroup title={t('staff.information')}>
        <ListRow
          icon="clock-outline"
          tone="primary"
          title={t('hours.title')}
          subtitle={status && formatOpeningStatus(status)}
          onPress={() =>
            navigation.navigate('OpeningHoursEditor', { openingHours })
          }
        />
        <ListRow
          icon="calendar-star-outline"
          tone="primary"
          title={t('exceptions.title')}
          subtitle={
            openingExceptions.length > 0
              ? t('exceptions.count', { count: openingExceptions.length })
              : t('exceptions.subtitle')
          }
          onPress={() => navigation.navigate('OpeningExceptionList')}
        />
        <ListRow
          icon="phone-outline"
          tone="primary"
          title={t('phone.title')}
          subtitle={phone ?? t('phone.missing')}
          onPress={() => setIsEditingPhone(true)}
        />
      </RowGroup>
      <PhoneSheet
        isVisible={isEditingPhone}
        phone={phone}
        onClose={() => setIsEditingPhone(false)}
      />
    </>
  );
};

export default InformationSection;
