import { View } from 'react-native';

import { buildTimeline } from '../../utils/prescriptions';
import TimelineStep from './TimelineStep';

const StatusTimeline = ({ prescription }) => {
  const steps = buildTimeline(prescription);

  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineStep
          key={step.status}
          step={step}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
};

export default StatusTimeline;
