const { once } = require('node:events');
const net = require('node:net');
const { waitUntil } = require('./waitUntil');

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Binds and releases `port`, and resolves the port that was bound. Rejects if it is in use. */
const probePort = async port => {
  const server = net.createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
};

const findFreePort = () => probePort(0);

const isUrlReady = url =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );

/** Waits until `url` answers, and rejects at once if `serviceProcess` fails first. */
const waitForService = (serviceProcess, url) =>
  Promise.race([
    serviceProcess.completion,
    waitUntil(() => isUrlReady(url), `a response from ${url}`),
  ]);

module.exports = { findFreePort, LOOPBACK_ADDRESS, probePort, waitForService };
