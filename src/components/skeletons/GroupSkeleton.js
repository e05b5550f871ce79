import RowGroup from '../RowGroup';
import RowSkeleton from './RowSkeleton';

/** Rows on one card. Other props go to RowSkeleton. */
const GroupSkeleton = ({ rowCount = 4, ...rowProps }) => (
  <RowGroup>
    {Array.from({ length: rowCount }, (_, index) => (
      <RowSkeleton key={index} {...rowProps} />
    ))}
  </RowGroup>
);

export default GroupSkeleton;
