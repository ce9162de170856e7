import {startTestServer} from '../../src/testing/testServer';

/** Serve the release build of the desktop app from the real server, as in production. */
export default async function setUpTestRun() {
  const {apiUrl, stopServer} = await startTestServer({WEB_DIRECTORY: 'dist/web'});
  process.env.TEST_API_URL = apiUrl;
  return stopServer;
}
