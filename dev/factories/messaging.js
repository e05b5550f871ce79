const { randomUUID } = require('node:crypto');

const openThread = (patient, pharmacyId) =>
  patient.api.post('/threads', { pharmacyId });

const sendMessage = (author, thread, text, prescriptionId) =>
  author.api.post(`/threads/${thread.id}/messages`, {
    id: randomUUID(),
    text,
    prescriptionId,
  });

module.exports = { openThread, sendMessage };
