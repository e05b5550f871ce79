import { radii } from '../../styles/metrics';
import ListSkeleton from '../ListSkeleton';
import Skeleton from '../Skeleton';

const PrescriptionSkeleton = () => (
  <>
    <ListSkeleton rowCount={1} />
    <Skeleton height={240} radius={radii.card} />
    <ListSkeleton rowCount={2} />
  </>
);

export default PrescriptionSkeleton;
