const { startServerProcess } = require('../../../tools/testing/serverProcess');
const compileStyles = require('./compileStyles');

module.exports = async function globalSetup() {
  process.env.TEST_STYLES = JSON.stringify(await compileStyles());
  globalThis.server = await startServerProcess();
  process.env.TEST_SERVER_URL = globalThis.server.url;
};
