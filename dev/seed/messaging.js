const { randomUUID } = require('node:crypto');
const { subMinutes } = require('date-fns');
const { openThread, sendMessage } = require('../factories/messaging');
const { encodeUuid } = require('../services/database');

const SAVED_REPLIES = [
  'Your prescription is ready. Please bring the original and your carte Vitale.',
  'One item is on order. It should arrive tomorrow after 14:00.',
  'Could you send a sharper photo of the whole page?',
];

/** Each message is `[minutes ago, author, text, prescription id?]`. */
const listConversations = async ({
  patients: { camille, henri, ines, malik },
  pharmacists: { sarah, thomas, elise },
}) => {
  const {
    items: [prescription],
  } = await camille.api.get('/prescriptions?status=ready');

  return [
    {
      patient: camille,
      pharmacist: sarah,
      unreadCount: 1,
      messages: [
        [
          48,
          camille,
          'Hello, does the syrup need to go in the fridge?',
          prescription.id,
        ],
        [
          43,
          sarah,
          'Hello Camille. Yes, once it’s mixed. I’ll show you how when you come in.',
        ],
        [29, camille, 'Thank you, I’ll be there today.'],
        [12, thomas, 'Perfect. Ask for it at the counter on the left.'],
      ],
    },
    {
      patient: camille,
      pharmacist: elise,
      unreadCount: 0,
      messages: [
        [17_300, camille, 'Do you rent out crutches?'],
        [17_280, elise, 'We do, in adult and child sizes. No need to book.'],
      ],
    },
    {
      patient: henri,
      pharmacist: sarah,
      unreadCount: 1,
      messages: [
        [35, henri, 'Can my neighbour collect my prescription for me?'],
      ],
    },
    {
      patient: ines,
      pharmacist: sarah,
      unreadCount: 1,
      messages: [
        [6, ines, 'Hello! Do you have a spacer that fits my inhaler?'],
      ],
    },
    {
      patient: malik,
      pharmacist: sarah,
      unreadCount: 0,
      messages: [
        [1_520, malik, 'Are you open on Saturday afternoon?'],
        [1_505, thomas, 'Yes, until 19:30.'],
      ],
    },
  ];
};

const seedConversation = async (
  database,
  { patient, pharmacist, unreadCount, messages },
) => {
  const thread = await openThread(patient, pharmacist.pharmacyId);
  for (const [ageInMinutes, author, text, prescriptionId] of messages) {
    const { id } = await sendMessage(author, thread, text, prescriptionId);
    const time = subMinutes(new Date(), ageInMinutes);
    await database.query(
      `UPDATE messages JOIN threads ON threads.id = messages.thread_id
       SET created_at = ?, last_message_at = ? WHERE messages.id = ?`,
      [time, time, encodeUuid(id)],
    );
  }
  for (const reader of [patient, pharmacist]) {
    await reader.api.post(`/threads/${thread.id}/read`, {
      sequenceNumber: messages.length - unreadCount,
    });
  }
};

const seedMessaging = async context => {
  for (const conversation of await listConversations(context)) {
    await seedConversation(context.database, conversation);
  }
  for (const text of SAVED_REPLIES) {
    await context.pharmacists.sarah.api.put(
      `/staff/saved-replies/${randomUUID()}`,
      { text },
    );
  }
};

module.exports = seedMessaging;
