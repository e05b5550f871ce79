import { useTranslation } from 'react-i18next';

import SectionHeader from '../../../components/SectionHeader';
import DueRenewalCard from './DueRenewalCard';

const DueRenewals = ({ prescriptions }) => {
  const { t } = useTranslation('home');
  if (prescriptions.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('dueRenewals')} />
      {prescriptions.map(prescription => (
        <DueRenewalCard key={prescription.id} prescription={prescription} />
      ))}
    </>
  );
};

export default DueRenewals;
