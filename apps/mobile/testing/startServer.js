const { startServerProcess } = require('../../../tools/testing/serverProcess');

module.exports = async function startServer() {
  globalThis.server = await startServerProcess();
  process.env.TEST_SERVER_URL = globalThis.server.url;
};
