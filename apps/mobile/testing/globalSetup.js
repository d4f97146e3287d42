const { spawnTestServer } = require('@textbook/server/testing/spawn');
const compileStyles = require('./compileStyles');

module.exports = async function globalSetup() {
  process.env.TEST_STYLES = JSON.stringify(await compileStyles());
  globalThis.server = await spawnTestServer({ DATABASE_URL: '' });
  process.env.TEST_SERVER_URL = globalThis.server.url;
};
