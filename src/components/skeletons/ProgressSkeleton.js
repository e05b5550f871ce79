import Card from '../Card';
import Skeleton from '../Skeleton';
import SplitRow from '../SplitRow';
import StepProgress from '../StepProgress';

/** The status card at the top of a record that staff work on. */
const ProgressSkeleton = () => (
  <Card>
    <SplitRow>
      <Skeleton width={96} height={24} />
      <Skeleton width={120} />
    </SplitRow>
    <StepProgress stepCount={4} completedCount={0} />
  </Card>
);

export default ProgressSkeleton;
