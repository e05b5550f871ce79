import Skeleton from '../../../components/Skeleton';
import { radii } from '../../../styles/metrics';

const MemberCardSkeleton = () => <Skeleton height={210} radius={radii.sheet} />;

export default MemberCardSkeleton;
