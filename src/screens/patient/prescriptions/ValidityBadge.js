import Badge from '../../../components/Badge';
import useNow from '../../../hooks/useNow';
import { describeValidity } from '../../../utils/prescriptionTexts';

const ValidityBadge = ({ validUntil }) => {
  const now = useNow();

  return <Badge icon="timer-sand" {...describeValidity(validUntil, now)} />;
};

export default ValidityBadge;
