import Card from '../Card';
import Divider from '../Divider';
import Skeleton from '../Skeleton';
import RowSkeleton from '../skeletons/RowSkeleton';

const AppointmentSkeleton = () => (
  <Card>
    <Skeleton width={76} height={24} />
    <Skeleton width="55%" height={28} />
    <Skeleton width="60%" />
    <Divider />
    <RowSkeleton />
    <RowSkeleton leading="avatar" />
  </Card>
);

export default AppointmentSkeleton;
