import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';

const PreparationNotes = ({ service }) => {
  const { t } = useTranslation('appointments');

  return service.preparationNotes ? (
    <Banner title={t('preparation')} message={service.preparationNotes} />
  ) : null;
};

export default PreparationNotes;
