import { radii } from '../../styles/metrics';
import Card from '../Card';
import Skeleton from '../Skeleton';
import GroupSkeleton from '../skeletons/GroupSkeleton';
import TextSkeleton from '../skeletons/TextSkeleton';

const ProductSkeleton = () => (
  <>
    <Card>
      <Skeleton height={184} radius={radii.compact} />
      <Skeleton width="70%" height={24} />
      <Skeleton width="25%" height={24} />
      <TextSkeleton lineCount={2} />
    </Card>
    <GroupSkeleton rowCount={2} />
  </>
);

export default ProductSkeleton;
