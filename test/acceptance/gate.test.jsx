import { screen } from '@testing-library/react-native';
import {
  addPlayer,
  getGateProduct,
  launchApp,
  launchToHome,
  openAdultScreen,
  openEditPlayer,
  openMenuItem,
  passGate,
  pressControl,
  pressKeys,
  suspendApp,
  typeText,
} from '../support/appDriver';

const isGateShown = () => screen.queryByText('Ask a grown-up') !== null;

async function submitWrongProduct() {
  pressKeys('1');
  await pressControl('Enter');
}

it.each(['Progress', 'Settings', 'Feedback', 'Store'])('stands in place of %s', async (name) => {
  await launchToHome();
  await openMenuItem(name);

  expect(screen.getByRole('heading')).toHaveTextContent('Ask a grown-up');
});

describe('wrong answers', () => {
  beforeEach(async () => {
    await launchToHome();
    await openMenuItem('Settings');
  });

  it('draw a new question', async () => {
    const firstProduct = getGateProduct();
    await submitWrongProduct();

    expect(getGateProduct()).not.toBe(firstProduct);
  });

  it('close the gate at the third', async () => {
    for (let index = 0; index < 3; index += 1) await submitWrongProduct();

    expect(screen.getByText('Hi, Sam!')).toBeOnTheScreen();
  });

  it('do not lock the adult out', async () => {
    for (let index = 0; index < 3; index += 1) await submitWrongProduct();
    await openAdultScreen('Settings');

    expect(screen.getByText('Sound effects')).toBeOnTheScreen();
  });
});

describe('a pass', () => {
  it('covers moving among adult screens', async () => {
    await launchToHome();
    await openAdultScreen('Settings');
    await pressControl('Privacy');

    expect(screen.getByText('What is stored')).toBeOnTheScreen();
  });

  it('ends on return to a child’s screen', async () => {
    await launchToHome();
    await openAdultScreen('Settings');
    await pressControl('Back');
    await openMenuItem('Settings');

    expect(isGateShown()).toBe(true);
  });

  it.each([
    { durationMs: 59_999, expected: false },
    { durationMs: 60_000, expected: true },
    { durationMs: -1, expected: true },
  ])(
    'has ended after $durationMs ms in the background: $expected',
    async ({ durationMs, expected }) => {
      const services = await launchToHome();
      await openAdultScreen('Settings');
      await suspendApp(services, durationMs);

      expect(isGateShown()).toBe(expected);
    },
  );
});

describe('an expired pass', () => {
  it('sends Back past every adult screen', async () => {
    const services = await launchToHome();
    await openAdultScreen('Settings');
    await pressControl('Privacy');
    await suspendApp(services, 60_000);
    await pressControl('Back');

    expect(screen.getByText('Hi, Sam!')).toBeOnTheScreen();
  });

  it('closes an open confirmation', async () => {
    const services = await launchApp();
    await addPlayer('Sam');
    await openEditPlayer('Sam');
    await pressControl('Delete player');
    await suspendApp(services, 60_000);

    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  it('keeps typed text for when the gate is passed again', async () => {
    const services = await launchApp();
    await addPlayer('Sam');
    await openEditPlayer('Sam');
    await typeText('Name', 'Samira');
    await suspendApp(services, 60_000);
    await passGate();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Samira');
  });
});
