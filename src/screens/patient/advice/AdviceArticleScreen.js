import { useTranslation } from 'react-i18next';

import { useGetAdviceQuery } from '../../../api/advice';
import AdviceArticle from '../../../components/advice/AdviceArticle';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import Skeleton from '../../../components/Skeleton';
import { radii } from '../../../styles/metrics';
import TextSkeleton from '../../../components/skeletons/TextSkeleton';
import Divider from '../../../components/Divider';

const SKELETON = (
  <>
    <Skeleton width={56} height={56} radius={radii.card} />
    <Skeleton width="75%" height={26} />
    <Skeleton width="35%" />
    <Divider />
    <TextSkeleton lineCount={5} />
    <TextSkeleton lineCount={4} />
  </>
);

const AdviceArticleScreen = ({ route }) => {
  const { adviceId, pharmacyName } = route.params;
  const { t } = useTranslation('advice');
  const query = useGetAdviceQuery(
    { adviceId },
    { refetchOnMountOrArgChange: true },
  );

  return (
    <ScrollScreen
      background="surface"
      header={<ScreenHeader title={t('title')} subtitle={pharmacyName} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={SKELETON}>
        {advice => <AdviceArticle advice={advice} />}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default AdviceArticleScreen;
