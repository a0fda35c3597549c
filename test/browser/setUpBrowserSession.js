import { startBrowserSession } from './browserSession.js';

/** Returns a browser session that is open for the tests of the calling file. */
export function setUpBrowserSession() {
  const session = {};
  beforeAll(async () => Object.assign(session, await startBrowserSession()));
  afterAll(() => session.close());
  return session;
}
