// The touch responder system decides which view receives a second finger, and Jest does not run it.
import { DEVICES } from './browserSession.js';
import { getControl, openMenuItem, openPlayer } from './pageDriver.js';
import { setUpBrowserSession } from './setUpBrowserSession.js';
import { getPlayerEntries } from './tour/tourStorage.js';

const session = setUpBrowserSession();

async function getCenter(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getStrokePaths(page) {
  return page.locator('path').evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
}

it.each([
  { name: 'Drawing area', role: 'img' },
  { name: 'Yellow chalk', role: 'radio' },
  { name: 'Undo', role: 'button' },
  { name: 'Clear', role: 'button' },
])('ignores a second finger on $name during a stroke', async ({ name, role }) => {
  const page = await session.openPage(DEVICES.phone, getPlayerEntries());
  await openPlayer(page, 'Sam');
  await openMenuItem(page, 'Blackboard');
  const board = getControl(page, 'Drawing area', 'img');
  // This dot enables Undo and Clear.
  await board.tap();
  const [dotPath] = await getStrokePaths(page);
  const origin = await board.boundingBox();
  const getFirstFinger = (x) => ({ id: 0, x: origin.x + x, y: origin.y + 50 });
  const secondFinger = { id: 1, ...(await getCenter(getControl(page, name, role))) };
  const client = await page.context().newCDPSession(page);
  const sendTouches = (type, touchPoints) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouches('touchStart', [getFirstFinger(20)]);
  await sendTouches('touchStart', [getFirstFinger(20), secondFinger]);
  await sendTouches('touchEnd', [secondFinger]);
  await sendTouches('touchMove', [getFirstFinger(120)]);
  await sendTouches('touchEnd', []);

  expect(await getStrokePaths(page)).toEqual([
    dotPath,
    'M20.0 50.0h0.1Q20.0 50.0 70.0 50.0L120.0 50.0',
  ]);
  expect(await getControl(page, 'White chalk', 'radio').isChecked()).toBe(true);
});
