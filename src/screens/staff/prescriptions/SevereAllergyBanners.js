import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import { formatCalendarDate, getCalendarDate } from '../../../utils/dates';

const SevereAllergyBanners = ({ allergies }) => {
  const { t } = useTranslation('sharing');

  return allergies
    ?.filter(allergy => allergy.severity === 'severe')
    .map(({ id, substance, updatedAt }) => (
      <Banner
        key={id}
        accessible
        role="alert"
        tone="danger"
        icon="alert"
        title={t('staff.severeAllergy', { substance })}
        message={t('staff.reportedOn', {
          date: formatCalendarDate(getCalendarDate(updatedAt)),
        })}
      />
    ));
};

export default SevereAllergyBanners;
