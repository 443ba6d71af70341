const { launchServer } = require('./server-process');

module.exports = async () => {
  globalThis.testServer = await launchServer();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
};
