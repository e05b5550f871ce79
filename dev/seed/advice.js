const { randomUUID } = require('node:crypto');
const { addDays } = require('date-fns');

const ARTICLES = [
  {
    author: 'sarah',
    publishedInDays: -2,
    expiresInDays: 45,
    title: 'Flu vaccination: who, when and how',
    paragraphs: [
      'The flu vaccine is recommended every year from the age of 65, during pregnancy, and for anyone with a long-term condition such as asthma or diabetes.',
      'Protection takes about two weeks to build up. We can vaccinate you at the pharmacy in a quarter of an hour: bring your carte Vitale, and your voucher if you received one.',
      'If you have a fever on the day, tell us and we will find another date.',
    ],
  },
  {
    author: 'thomas',
    publishedInDays: -9,
    title: 'Getting the most from your inhaler',
    paragraphs: [
      'An inhaler only helps if the medicine reaches your lungs. Breathe out fully first, close your lips around the mouthpiece, and hold your breath for up to ten seconds after each dose.',
      'Rinse your mouth after a steroid inhaler. If you need your reliever more than twice a week, talk to your doctor.',
      'Each device works a little differently. Bring yours in and we will go through it with you.',
    ],
  },
  {
    author: 'sarah',
    publishedInDays: -24,
    title: 'Ten minutes to sort your medicine cabinet',
    paragraphs: [
      'Twice a year, take everything out and check the dates. Eye drops and syrups keep for only a short time once opened, so write the opening date on the box.',
      'Store what is left somewhere cool, dry and out of children’s reach. Bring the rest back to us: medicines belong neither in the bin nor down the sink.',
    ],
  },
  {
    author: 'thomas',
    publishedInDays: 12,
    title: 'Get ahead of the pollen season',
    paragraphs: [
      'Air your home early in the morning or after sunset, rinse your hair in the evening and dry your laundry indoors.',
      'Some antihistamines cause drowsiness. Ask us which one suits you, especially if you drive.',
    ],
  },
  {
    author: 'sarah',
    publishedInDays: -60,
    expiresInDays: -50,
    title: 'Diabetes screening week',
    paragraphs: [
      'All this week, drop in for a free blood sugar check. It takes five minutes and you need no appointment.',
    ],
  },
  {
    author: 'elise',
    publishedInDays: -5,
    title: 'Travelling with your medicines',
    paragraphs: [
      'Keep your medicines in your hand luggage, in their own boxes, with the prescription. Take enough for a few extra days.',
      'If you are crossing time zones, ask us how to shift your doses before you leave.',
    ],
  },
];

const seedAdvice = async ({ pharmacists }) => {
  const now = new Date();
  await Promise.all(
    ARTICLES.map(article =>
      pharmacists[article.author].api.put(`/staff/advice/${randomUUID()}`, {
        title: article.title,
        body: article.paragraphs.join('\n\n'),
        publishedAt: addDays(now, article.publishedInDays),
        expiresAt: article.expiresInDays
          ? addDays(now, article.expiresInDays)
          : null,
      }),
    ),
  );
};

module.exports = seedAdvice;
