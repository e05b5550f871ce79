import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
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
      <SectionHeader title={t('staff.information')} />
      <Card>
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
      </Card>
      <PhoneSheet
        isVisible={isEditingPhone}
        phone={phone}
        onClose={() => setIsEditingPhone(false)}
      />
    </>
  );
};

export default InformationSection;
