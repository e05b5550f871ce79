export const formatFullName = ({ firstName, lastName }) =>
  [firstName, lastName].filter(Boolean).join(' ');

export const formatInitials = ({ firstName, lastName }) =>
  [firstName, lastName]
    .filter(Boolean)
    .map(name => Array.from(name.trim())[0])
    .join('')
    .toUpperCase();
