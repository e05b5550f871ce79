import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';

const UnreadMessagesRow = ({ count }) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  if (count === 0) {
    return null;
  }

  return (
    <Card>
      <ListRow
        icon="message-badge-outline"
        tone="info"
        title={t('unreadCount', { count })}
        onPress={() => navigation.navigate('Messages')}
      />
    </Card>
  );
};

export default UnreadMessagesRow;
