/**
 * The picture of each category on a 72 × 72 canvas, as three SVG paths painted in order:
 * `body` in the paper colour, `accent` in the tone's colour, and `detail` in the paper colour.
 */
export const CATEGORY_DRAWINGS = {
  skin_care: {
    tone: 'primary',
    body: 'M20 4h32l-6 52H26z',
    accent:
      'M20 3h32v3H20zM22.1 22h27.8l-2.2 19H24.3zM27 57h18v9a3 3 0 0 1-3 3H30a3 3 0 0 1-3-3z',
    detail: 'M36 25c3 4 4.5 6 4.5 8.5a4.5 4.5 0 0 1-9 0c0-2.5 1.5-4.5 4.5-8.5z',
  },
  cold_and_flu: {
    tone: 'info',
    body: 'M30 27h12a8 8 0 0 1 8 8v28a6 6 0 0 1-6 6H28a6 6 0 0 1-6-6V35a8 8 0 0 1 8-8z',
    accent:
      'M33.5 5a2.5 2.5 0 0 1 5 0L41 21h4a3 3 0 0 1 0 6H27a3 3 0 0 1 0-6h4zM22 41h28v17H22z',
    detail: 'M26 48q5-4 10 0t10 0v3q-5 4-10 0t-10 0z',
  },
  vitamins: {
    tone: 'warning',
    body: 'M26 21h20a9 9 0 0 1 9 9v29a8 8 0 0 1-8 8H25a8 8 0 0 1-8-8V30a9 9 0 0 1 9-9z',
    accent:
      'M24 7h24a3 3 0 0 1 3 3v10H21V10a3 3 0 0 1 3-3zM24 44a12 12 0 1 0 24 0 12 12 0 1 0-24 0z',
    detail: 'M38 36l-8 9.5h5l-1 6.5 8-9.5h-5z',
  },
  first_aid: {
    tone: 'success',
    body: 'M13 20h46a6 6 0 0 1 6 6v30a6 6 0 0 1-6 6H13a6 6 0 0 1-6-6V26a6 6 0 0 1 6-6z',
    accent:
      'M24 20v-5a5 5 0 0 1 5-5h14a5 5 0 0 1 5 5v5h-4v-6H28v6zM32 29h8v8h8v8h-8v8h-8v-8h-8v-8h8z',
  },
  pain_relief: {
    tone: 'danger',
    body: 'M22 5h28a6 6 0 0 1 6 6v50a6 6 0 0 1-6 6H22a6 6 0 0 1-6-6V11a6 6 0 0 1 6-6z',
    accent: ['21 18', '39 18', '21 36', '39 36', '21 54', '39 54']
      .map(origin => `M${origin}a6 6 0 1 0 12 0 6 6 0 1 0-12 0z`)
      .join(''),
    detail: 'M20 17.4h32v1.2H20zM20 35.4h32v1.2H20zM20 53.4h32v1.2H20z',
  },
  digestion: {
    tone: 'success',
    body: 'M30 14h12v5q10 4 10 13v31a6 6 0 0 1-6 6H26a6 6 0 0 1-6-6V32q0-9 10-13z',
    accent: 'M30 4h12a2 2 0 0 1 2 2v8H28V6a2 2 0 0 1 2-2zM20 35h32v24H20z',
    detail: 'M29 54q-1-15 15-14 0 15-12 13l6-7z',
  },
  baby: {
    tone: 'info',
    body: 'M32 7a4 4 0 0 1 8 0q0 5 5 8v4H27v-4q5-3 5-8zM27 26h18a5 5 0 0 1 5 5v32a6 6 0 0 1-6 6H28a6 6 0 0 1-6-6V31a5 5 0 0 1 5-5z',
    accent:
      'M26 18h20a2 2 0 0 1 2 2v7H24v-7a2 2 0 0 1 2-2zM22 36h13v2.5H22zM22 43h8v2.5h-8zM22 50h13v2.5H22zM22 57h8v2.5h-8z',
  },
  oral_care: {
    tone: 'info',
    body: 'M21 6h9v17h-9zM42 19h14l5 48H37z',
    accent:
      'M16 6a2.5 2.5 0 0 1 5 0v26l1 34a3.5 3.5 0 0 1-7 0l1-34zM44 9h10l1 9H43zM40.1 37h17.8l1.5 14H38.6zM37 66h24v3H37z',
  },
  hygiene: {
    tone: 'success',
    body: 'M29 24h14a11 11 0 0 1 11 11v27a7 7 0 0 1-7 7H25a7 7 0 0 1-7-7V35a11 11 0 0 1 11-11z',
    accent:
      'M19 9l6-5h19v6h-6v7h5v7H29v-7h5v-7h-8l-5 3zM36 35c5 7 8 10 8 15a8 8 0 0 1-16 0c0-5 3-8 8-15z',
  },
  sun_care: {
    tone: 'warning',
    body: 'M27 17h18q9 0 9 12l-3 34q-1 6-7 6H28q-6 0-7-6l-3-34q0-12 9-12z',
    accent:
      'M30 4h12a3 3 0 0 1 3 3v9H27V7a3 3 0 0 1 3-3zM36 28l4 4.5h5.5V38l4.5 4-4.5 4v5.5H40L36 56l-4-4.5h-5.5V46L22 42l4.5-4v-5.5H32z',
    detail: 'M30 42a6 6 0 1 0 12 0 6 6 0 1 0-12 0z',
  },
  other: {
    tone: 'primary',
    body: 'M16 21h40l3 41a5 5 0 0 1-5 5H18a5 5 0 0 1-5-5z',
    accent:
      'M24 27V17a12 12 0 0 1 24 0v10h-3V17a9 9 0 0 0-18 0v10zM33 37h6v6h6v6h-6v6h-6v-6h-6v-6h6z',
  },
};
