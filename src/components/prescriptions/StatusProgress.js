import {
  IN_PROGRESS_STATUSES,
  isInProgress,
  STATUS_APPEARANCE,
} from '../../utils/prescriptions';
import StepProgress from '../StepProgress';

const StatusProgress = ({ status }) =>
  isInProgress(status) ? (
    <StepProgress
      stepCount={IN_PROGRESS_STATUSES.length}
      completedCount={IN_PROGRESS_STATUSES.indexOf(status) + 1}
      tone={STATUS_APPEARANCE[status].tone}
    />
  ) : null;

export default StatusProgress;
