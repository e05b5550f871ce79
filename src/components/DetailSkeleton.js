import { radii } from '../styles/metrics';
import Card from './Card';
import Skeleton from './Skeleton';

/** The skeleton of a card with a large picture or a QR code. */
const DetailSkeleton = () => (
  <Card>
    <Skeleton height={184} radius={radii.compact} />
    <Skeleton width="70%" height={24} />
    <Skeleton width="40%" />
    <Skeleton />
  </Card>
);

export default DetailSkeleton;
