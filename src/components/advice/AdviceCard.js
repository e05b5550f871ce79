import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDay } from '../../utils/dates';
import Card from '../Card';
import ListRow from '../ListRow';

const AdviceCard = ({ advice, pharmacyName }) => {
  const { t } = useTranslation('advice');
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        icon="lightbulb-on-outline"
        tone="success"
        title={advice.title}
        subtitle={t('published', { day: formatDay(advice.publishedAt) })}
        onPress={() =>
          navigation.navigate('AdviceArticle', {
            adviceId: advice.id,
            pharmacyName,
          })
        }
      />
    </Card>
  );
};

export default AdviceCard;
