import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { selectUser } from '../../../redux/slices/sessionSlice';

const CATEGORY_ICONS_BY_ROLE = {
  patient: {
    family: 'account-multiple-outline',
    health: 'heart-pulse',
    messages: 'message-text-outline',
    services: 'storefront-outline',
  },
  pharmacist: { staff: 'badge-account-outline' },
};

/** Lists the kinds of data that the signed-in user's account holds. */
const DataCategories = groupProps => {
  const { t } = useTranslation('privacy');
  const { role } = useSelector(selectUser);

  return (
    <RowGroup {...groupProps}>
      {Object.entries(CATEGORY_ICONS_BY_ROLE[role]).map(([category, icon]) => (
        <ListRow
          key={category}
          icon={icon}
          tone="primary"
          title={t(`categories.${category}.title`)}
          subtitle={t(`categories.${category}.subtitle`)}
        />
      ))}
    </RowGroup>
  );
};

export default DataCategories;
