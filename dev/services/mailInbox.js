const { LOOPBACK_ADDRESS, waitForService } = require('./network');
const { startProcess } = require('./processes');
const { waitUntil } = require('./waitUntil');

const CODE_PATTERN = /\b\d{6}\b/;

/** With `mailDirectory`, the emails survive a restart. */
const startMailInbox = async (webPort, smtpPort, mailDirectory) => {
  const inboxUrl = `http://${LOOPBACK_ADDRESS}:${webPort}`;
  const inboxProcess = startProcess(
    process.execPath,
    [
      require.resolve('maildev/bin/maildev'),
      `--ip=${LOOPBACK_ADDRESS}`,
      `--smtp=${smtpPort}`,
      `--web=${webPort}`,
      '--silent',
    ],
    { env: { MAILDEV_MAIL_DIRECTORY: mailDirectory } },
  );
  await waitForService(inboxProcess, `${inboxUrl}/healthz`);
  return {
    inboxProcess,
    inboxUrl,
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtpPort}`,
  };
};

const findUnreadCodeEmails = async (inboxUrl, address) => {
  const query = new URLSearchParams({ 'to.address': address });
  const emails = await (await fetch(`${inboxUrl}/email?${query}`)).json();
  return emails.filter(email => !email.read && CODE_PATTERN.test(email.text));
};

/** Waits for an unread code sent to `address` and resolves the newest. A later call waits for a new code. */
const readEmailedCode = ({ inboxUrl }, address) =>
  waitUntil(async () => {
    const emails = await findUnreadCodeEmails(inboxUrl, address);
    // Requesting an email marks it as read.
    await Promise.all(
      emails.map(email => fetch(`${inboxUrl}/email/${email.id}`)),
    );
    return emails.at(-1)?.text.match(CODE_PATTERN)[0];
  }, `an email with a code to ${address}`);

module.exports = { readEmailedCode, startMailInbox };
