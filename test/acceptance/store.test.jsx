import { act, screen } from '@testing-library/react-native';
import { PURCHASE_TIMEOUT_MS } from '@/stores/purchaseStore';
import { createFakeAdService } from '../../dev/fakes/fakeAds';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import {
  launchToHome,
  openAdultScreen,
  openPlayer,
  passGate,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { finishQuiz, openChapter, openTheme, startPractice } from '../support/quizDriver';

const BUY_ALL_CHAPTERS = /^All chapters: Buy/;

async function isThirdChapterLockedAfterRelaunch(services) {
  await relaunchApp(services);
  await openPlayer('Sam');
  await openTheme('numbers-operations');
  return screen.getByLabelText(/^Ten Times as Much/).props.accessibilityLabel.endsWith('locked');
}

afterEach(() => jest.useRealTimers());

it('opens the Store behind the gate for a locked chapter', async () => {
  await launchToHome();
  await openChapter('place-value-relationships');
  expect(screen.queryByText(/\$/)).toBeNull();
  await passGate();

  expect(screen.getByText('Buy for $9.99')).toBeOnTheScreen();
});

describe('in the Store', () => {
  let services;

  beforeEach(async () => {
    services = await launchToHome();
    await openAdultScreen('Store');
  });

  it('unlocks the chapters for good, offline too', async () => {
    await pressControl(BUY_ALL_CHAPTERS);
    services.network.setOnline(false);

    expect(await isThirdChapterLockedAfterRelaunch(services)).toBe(false);
  });

  it.each([
    { behavior: 'cancel', expectedMessage: 'Purchase canceled.' },
    { behavior: 'refuse', expectedMessage: 'Purchase not completed' },
  ])(
    'unlocks nothing when the store’s behavior is $behavior',
    async ({ behavior, expectedMessage }) => {
      services.billing.behavior = behavior;
      await pressControl(BUY_ALL_CHAPTERS);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(await isThirdChapterLockedAfterRelaunch(services)).toBe(true);
    },
  );

  it('gives up on a store that never answers', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    services.billing.behavior = 'hang';
    await pressControl(BUY_ALL_CHAPTERS);
    await act(() => jest.advanceTimersByTimeAsync(PURCHASE_TIMEOUT_MS));

    expect(screen.getByText('Purchase not completed')).toBeOnTheScreen();
    expect(screen.getByLabelText(BUY_ALL_CHAPTERS)).toBeEnabled();
  });

  it('asks for a connection while offline', async () => {
    services.network.setOnline(false);
    await pressControl(BUY_ALL_CHAPTERS);

    expect(screen.getByText('Connect to the internet to buy.')).toBeOnTheScreen();
    expect(await isThirdChapterLockedAfterRelaunch(services)).toBe(true);
  });

  it.each([
    { controlName: BUY_ALL_CHAPTERS, expectedMessage: /already own/ },
    { controlName: 'Restore purchases', expectedMessage: /are restored/ },
  ])('reapplies an owned product on $controlName', async ({ controlName, expectedMessage }) => {
    services.billing.ownedProductIds.add('full_content');
    await pressControl(controlName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await isThirdChapterLockedAfterRelaunch(services)).toBe(false);
  });

  it.each(['refuse', 'succeed'])(
    'keeps a purchase that a restore does not report, with behavior %s',
    async (behavior) => {
      await pressControl(BUY_ALL_CHAPTERS);
      services.billing.ownedProductIds.clear();
      services.billing.behavior = behavior;
      await pressControl('Restore purchases');

      expect(await isThirdChapterLockedAfterRelaunch(services)).toBe(false);
    },
  );
});

describe('ads', () => {
  beforeEach(() => launchToHome({ ...createFakeServices(), ads: createFakeAdService() }));

  it('appear on Results and not during a question', async () => {
    await startPractice('place-value');
    expect(screen.queryByText('Placeholder ad')).toBeNull();
    await finishQuiz();

    expect(screen.getByText('Placeholder ad')).toBeOnTheScreen();
  });

  it('disappear with ad removal', async () => {
    await openAdultScreen('Store');
    await pressControl(/^No ads: Buy/);
    await pressControl('Back');
    await startPractice('place-value');
    await finishQuiz();

    expect(screen.queryByText('Placeholder ad')).toBeNull();
  });
});
