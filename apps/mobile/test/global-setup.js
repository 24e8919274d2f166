const { startServer } = require('./start-server');

module.exports = async function startSharedServer() {
  const { serverUrl, stopServer } = await startServer();
  process.env.TEST_SERVER_URL = serverUrl;
  globalThis.stopSharedServer = stopServer;
};
