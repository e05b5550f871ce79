import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import TextLink from '../../../components/TextLink';
import { describeRecord } from '../../../utils/healthRecords';

const INITIAL_HISTORY_COUNT = 3;
const HISTORY_INCREMENT = 20;

/** Only history is shortened: no allergy or running treatment is ever behind a button. */
const SharedSection = ({ phase, records }) => {
  const { t } = useTranslation('sharing');
  const isHistory = phase === 'ended' || records[0].type === 'healthEntry';
  const [visibleCount, setVisibleCount] = useState(
    isHistory ? INITIAL_HISTORY_COUNT : Infinity,
  );

  return (
    <>
      {phase && (
        <AppText variant="secondaryStrong" color="textMuted">
          {t(`health:phases.${phase}`)}
        </AppText>
      )}
      {records.slice(0, visibleCount).map(record => (
        <ListRow key={record.id} accessible {...describeRecord(record)} />
      ))}
      {records.length > visibleCount && (
        <TextLink
          label={t('staff.showOlder', {
            hiddenCount: records.length - visibleCount,
          })}
          onPress={() => setVisibleCount(visibleCount + HISTORY_INCREMENT)}
        />
      )}
    </>
  );
};

export default SharedSection;
