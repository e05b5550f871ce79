import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DoseRow from '../../../components/doses/DoseRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import useDoseLookup from '../../../hooks/useDoseLookup';
import useNow from '../../../hooks/useNow';
import { getCalendarDate } from '../../../utils/dates';
import { getDoseKey } from '../../../utils/doses';

const MAX_ROW_COUNT = 3;

const DueDoses = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const getDoses = useDoseLookup();
  const today = getCalendarDate(useNow());
  const doses = getDoses(today).filter(dose => dose.status === 'pending');
  if (doses.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('doses:todayDoses')}
        action={{
          label:
            doses.length > MAX_ROW_COUNT
              ? t('seeAllCount', { total: doses.length })
              : t('common:actions.seeAll'),
          onPress: () => navigation.navigate('Today'),
        }}
      />
      <RowGroup>
        {doses.slice(0, MAX_ROW_COUNT).map(dose => (
          <DoseRow key={getDoseKey(dose)} dose={dose} isCompact />
        ))}
      </RowGroup>
    </>
  );
};

export default DueDoses;
