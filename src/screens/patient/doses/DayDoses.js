import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import DoseRow from '../../../components/doses/DoseRow';
import ReminderPermissionBanner from '../../../components/doses/ReminderPermissionBanner';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import useDoseLookup from '../../../hooks/useDoseLookup';
import { getDoseKey } from '../../../utils/doses';
import DayProgress from './DayProgress';

const DayDoses = ({ date }) => {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const getDoses = useDoseLookup();
  const doses = getDoses(date);
  const times = [...new Set(doses.map(dose => dose.time))];

  if (doses.length === 0) {
    return (
      <EmptyState
        illustration={<SpotIllustration icon="alarm" />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          variant: 'tinted',
          onPress: () => navigation.popTo('PatientTabs', { screen: 'Health' }),
        }}
      />
    );
  }

  return (
    <>
      <ReminderPermissionBanner />
      <DayProgress doses={doses} />
      {times.map(time => (
        <Fragment key={time}>
          <SectionHeader title={time} />
          <RowGroup>
            {doses
              .filter(dose => dose.time === time)
              .map(dose => (
                <DoseRow key={getDoseKey(dose)} dose={dose} />
              ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
};

export default DayDoses;
