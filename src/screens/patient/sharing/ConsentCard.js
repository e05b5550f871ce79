import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import { selectProfiles } from '../../../redux/selectors/profiles';
import { findGrant } from '../../../utils/consents';
import { HEALTH_CATEGORIES } from '../../../utils/healthRecords';
import ConsentSwitch from './ConsentSwitch';

const ConsentCard = ({ pharmacy, consents }) => {
  const { t } = useTranslation('sharing');
  const dependantNames = (useSelector(selectProfiles) ?? [])
    .filter(profile => profile.relationship !== 'self')
    .map(profile => profile.firstName);

  return (
    <Card role="group" accessibilityLabel={pharmacy.name}>
      <AppText role="heading" variant="heading">
        {pharmacy.name}
      </AppText>
      {Object.keys(HEALTH_CATEGORIES).map((category, index) => (
        <Fragment key={category}>
          {index > 0 && <Divider />}
          <ConsentSwitch
            pharmacyId={pharmacy.id}
            category={category}
            grant={findGrant(consents, pharmacy.id, category)}
          />
        </Fragment>
      ))}
      <Banner
        tone="neutral"
        icon={
          dependantNames.length > 0
            ? 'account-multiple-outline'
            : 'clock-outline'
        }
        message={
          dependantNames.length > 0
            ? t('scope.family', { names: dependantNames.join(', ') })
            : t('scope.self')
        }
      />
    </Card>
  );
};

export default ConsentCard;
