const { randomInt } = require('node:crypto');

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Letters only, so that a name in an email is never read as a six-digit code. */
const createUniqueSuffix = () =>
  Array.from({ length: 8 }, () => LETTERS[randomInt(LETTERS.length)]).join('');

module.exports = { createUniqueSuffix };
