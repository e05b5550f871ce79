import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import { formatCode } from '../../../utils/codes';
import { formatFullName } from '../../../utils/names';
import { formatCustomerName } from '../../../utils/reservations';

const MemberIdentity = ({ account }) => {
  const { t } = useTranslation('loyalty');

  return (
    <ListRow
      leading={
        <Avatar firstName={account.firstName} lastName={account.lastName} />
      }
      isClamped
      title={formatCustomerName(formatFullName(account))}
      subtitle={t('member', {
        code: formatCode(account.memberCode),
        balance: t('points', { count: account.points }),
      })}
    />
  );
};

export default MemberIdentity;
