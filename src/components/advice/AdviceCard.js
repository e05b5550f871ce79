import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDay } from '../../utils/dates';
import Card from '../Card';
import ListRow from '../ListRow';
import ClampedText from '../ClampedText';

const AdviceCard = ({ advice, pharmacyName }) => {
  const { t } = useTranslation('advice');
  const navigation = useNavigation();
  const publication = t('published', { day: formatDay(advice.publishedAt) });

  return (
    <Card
      accessibilityLabel={`${advice.title}, ${publication}`}
      onPress={() =>
        navigation.navigate('AdviceArticle', {
          adviceId: advice.id,
          pharmacyName,
        })
      }
    >
      <ListRow
        icon="lightbulb-on-outline"
        tone="success"
        title={advice.title}
        subtitle={publication}
        isClamped
      />
      <ClampedText variant="secondary" color="textMuted">
        {advice.body.replace(/\s+/g, ' ')}
      </ClampedText>
    </Card>
  );
};

export default AdviceCard;
