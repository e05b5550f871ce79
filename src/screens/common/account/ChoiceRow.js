import { useState } from 'react';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import BottomSheet from '../../../components/sheets/BottomSheet';

/** A row that shows a setting's value, and opens a sheet to choose another. */
const ChoiceRow = ({ title, labelsByValue, value, onChange, ...rowProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  const selectOption = option => {
    setIsOpen(false);
    onChange(option);
  };

  return (
    <>
      <ListRow
        title={title}
        subtitle={labelsByValue[value]}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <BottomSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label={title}>
          {Object.entries(labelsByValue).map(([option, label]) => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === value}
              title={label}
              leading={
                <Icon
                  name={option === value ? 'radiobox-marked' : 'radiobox-blank'}
                  color={option === value ? 'primaryText' : 'textMuted'}
                />
              }
              trailing={null}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
};

export default ChoiceRow;
