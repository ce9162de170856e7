import {startTestServer} from './testServer';

export default async function setUpTestRun() {
  // Workers inherit these, so formatted amounts and times are the same on every machine.
  process.env.LC_ALL = 'en_US.UTF-8';
  process.env.TZ = 'America/New_York';
  const {apiUrl, stopServer} = await startTestServer();
  process.env.TEST_API_URL = apiUrl;
  globalThis.stopTestServer = stopServer;
}
