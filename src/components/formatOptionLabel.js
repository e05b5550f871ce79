/** "New 4" for an option with a non-zero `count`, otherwise its label. */
export const formatOptionLabel = ({ label, count }) =>
  count ? `${label} ${count}` : label;
