import Card from '../../../components/Card';
import ListSkeleton from '../../../components/ListSkeleton';
import Skeleton from '../../../components/Skeleton';
import HeroPanel from './HeroPanel';

const PharmacySkeleton = () => (
  <>
    <HeroPanel>
      <Skeleton width="65%" height={26} />
      <Skeleton width="85%" />
      <Skeleton width="45%" height={24} />
      <Skeleton height={56} />
    </HeroPanel>
    <Card>
      <Skeleton width="40%" height={20} />
      <Skeleton />
      <Skeleton />
      <Skeleton />
    </Card>
    <ListSkeleton rowCount={2} />
  </>
);

export default PharmacySkeleton;
