import { useTranslation } from 'react-i18next';

import InlineQueryFallback from '../../../components/InlineQueryFallback';
import RowGroup from '../../../components/RowGroup';
import SharedCategory from './SharedCategory';

const CATEGORY_ORDER = ['allergies', 'treatments', 'health'];

const SharedRecordCard = ({ query }) => {
  const { t } = useTranslation('sharing');

  return (
    <RowGroup title={t('health:title')} footnote={t('staff.footnote')}>
      {query.currentData ? (
        CATEGORY_ORDER.map(category => (
          <SharedCategory
            key={category}
            category={category}
            records={query.currentData[category]}
          />
        ))
      ) : (
        <InlineQueryFallback query={query} />
      )}
    </RowGroup>
  );
};

export default SharedRecordCard;
