import { useTranslation } from 'react-i18next';

import InlineQueryFallback from '../../../components/InlineQueryFallback';
import RowGroup from '../../../components/RowGroup';
import SharedCategory from './SharedCategory';
import RowSkeleton from '../../../components/skeletons/RowSkeleton';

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
        <InlineQueryFallback
          query={query}
          skeleton={<RowSkeleton leading={null} hasBadge />}
        />
      )}
    </RowGroup>
  );
};

export default SharedRecordCard;
