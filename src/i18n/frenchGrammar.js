/** "le 14 déc." for a date, while "hier" and "aujourd’hui" take no article. */
export const addDateArticle = day => (/^\d/.test(day) ? `le ${day}` : day);

/** "de Léo", elided before a vowel: "d’Odile". */
export const addPossessivePreposition = name =>
  /^[aeiouàâéèêîïô]/i.test(name) ? `d’${name}` : `de ${name}`;
