/** Returns the colour token of a field's outline. */
export const getOutlineColor = ({ error, isFocused }) => {
  if (error) {
    return 'danger';
  }
  return isFocused ? 'primaryText' : 'inputBorder';
};
