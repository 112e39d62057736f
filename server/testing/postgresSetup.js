const { startCluster } = require('./postgresCluster');

module.exports = async () => {
  globalThis.postgresCluster = await startCluster();
  process.env.TEST_POSTGRES_URL = globalThis.postgresCluster.url;
};
