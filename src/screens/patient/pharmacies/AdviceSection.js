import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePagePharmacyAdviceInfiniteQuery } from '../../../api/advice';
import AdviceCard from '../../../components/advice/AdviceCard';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import SectionHeader from '../../../components/SectionHeader';

const MAX_ARTICLE_COUNT = 3;

const AdviceSection = ({ pharmacy }) => {
  const { id: pharmacyId, name: pharmacyName } = pharmacy;
  const { t } = useTranslation('advice');
  const navigation = useNavigation();
  // No event announces that an article has reached its publication or expiry time.
  const query = usePagePharmacyAdviceInfiniteQuery(
    { pharmacyId },
    { refetchOnMountOrArgChange: true },
  );
  const articles = query.currentData?.pages[0].items;
  if (articles?.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('sectionTitle')}
        action={
          articles?.length > MAX_ARTICLE_COUNT && {
            label: t('common:actions.seeAll'),
            onPress: () =>
              navigation.navigate('AdviceList', { pharmacyId, pharmacyName }),
          }
        }
      />
      {articles ? (
        articles
          .slice(0, MAX_ARTICLE_COUNT)
          .map(advice => (
            <AdviceCard
              key={advice.id}
              advice={advice}
              pharmacyName={pharmacyName}
            />
          ))
      ) : (
        <InlineQueryFallback query={query} />
      )}
    </>
  );
};

export default AdviceSection;
