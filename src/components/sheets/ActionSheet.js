import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';

/** Calls `onClose` before the chosen action, which may open another sheet. */
const ActionSheet = ({ isVisible, title, actions, onClose }) => {
  const runAction = action => {
    onClose();
    action.onPress();
  };

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          icon={action.icon}
          tone={action.isDestructive ? 'danger' : 'neutral'}
          title={action.label}
          titleColor={action.isDestructive ? 'danger' : 'text'}
          trailing={null}
          onPress={() => runAction(action)}
        />
      ))}
    </BottomSheet>
  );
};

export default ActionSheet;
