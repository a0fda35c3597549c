import { screen } from '@testing-library/react-native';
import {
  flushPromises,
  launchToHome,
  openAdultScreen,
  openMenuItem,
  openPlayer,
  passGate,
  pressControl,
  pressKeys,
  relaunchApp,
  suspendApp,
  typeText,
} from '../support/appDriver';
import { rejectAccess } from '../support/storageFaults';

const PIN = '0246';
const OTHER_PIN = '1357';
let services;

const isSettingsShown = () => screen.queryByText('Sound effects') !== null;

async function submitDigits(digits) {
  pressKeys(digits);
  await pressControl('Enter');
}

/** Returns the recovery code. */
async function completeSetup(pin) {
  await submitDigits(pin);
  await submitDigits(pin);
  const recoveryCode = screen.getByTestId('recovery-code').props.children.replace(' ', '');
  await pressControl('Save PIN');
  return recoveryCode;
}

async function relaunchAndMultiply() {
  await relaunchApp(services);
  await openPlayer('Sam');
  await openAdultScreen('Settings');
}

function expirePass() {
  return suspendApp(services, 60_000);
}

async function openSetup() {
  await openAdultScreen('Settings');
  await pressControl('Adult PIN');
  await pressControl('Set a PIN');
}

beforeEach(async () => {
  services = await launchToHome();
});

describe('setting a PIN', () => {
  beforeEach(openSetup);

  it('masks the digits', () => {
    pressKeys(PIN);

    expect(screen.getByLabelText('PIN: ••••')).toHaveTextContent('••••');
  });

  it('needs four digits', () => {
    pressKeys('024');

    expect(screen.getByLabelText('Enter')).toBeDisabled();
  });

  it('starts again when the entries differ', async () => {
    await submitDigits(PIN);
    await submitDigits(OTHER_PIN);

    expect(screen.getByText('Those did not match. Start again.')).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    services.secureStorage.beforeWrite = rejectAccess;
    await completeSetup(PIN);

    expect(screen.getByText('The PIN was not changed')).toBeOnTheScreen();
  });
});

describe('with a PIN', () => {
  let recoveryCode;

  beforeEach(async () => {
    await openSetup();
    recoveryCode = await completeSetup(PIN);
  });

  it('the gate opens only after the multiplication and the PIN', async () => {
    await relaunchAndMultiply();
    expect(isSettingsShown()).toBe(false);
    await submitDigits(PIN);

    expect(isSettingsShown()).toBe(true);
  });

  it('an expired pass asks for the PIN too', async () => {
    await expirePass();
    await passGate();

    expect(screen.getByText('Enter the adult PIN.')).toBeOnTheScreen();
  });

  it('three wrong PINs close the gate', async () => {
    await relaunchAndMultiply();
    for (let index = 0; index < 3; index += 1) await submitDigits(OTHER_PIN);

    expect(screen.getByText('Hi, Sam!')).toBeOnTheScreen();
  });

  it('three wrong PINs restart the gate when an unsaved form stays open', async () => {
    await pressControl('Back');
    await pressControl('Add several players');
    await typeText('Names, one per line', 'Ava');
    await expirePass();
    await passGate();
    for (let index = 0; index < 3; index += 1) await submitDigits(OTHER_PIN);
    await pressControl('Stay');

    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  });

  it('wrong recovery codes count toward the same three tries', async () => {
    await relaunchAndMultiply();
    await submitDigits(OTHER_PIN);
    await pressControl('Forgot the PIN?');
    for (let index = 0; index < 2; index += 1) await submitDigits('00000000');

    expect(screen.getByText('Hi, Sam!')).toBeOnTheScreen();
  });

  it('a changed PIN replaces the previous one', async () => {
    await pressControl('Change PIN');
    await completeSetup(OTHER_PIN);
    await relaunchAndMultiply();
    await submitDigits(PIN);
    expect(screen.getByText('Not quite. 2 tries left.')).toBeOnTheScreen();
    await submitDigits(OTHER_PIN);

    expect(isSettingsShown()).toBe(true);
  });

  it('removing it leaves only the multiplication', async () => {
    await pressControl('Remove PIN');
    await pressControl('Remove');
    await relaunchAndMultiply();

    expect(isSettingsShown()).toBe(true);
  });

  describe('the recovery code', () => {
    beforeEach(async () => {
      await relaunchAndMultiply();
      await pressControl('Forgot the PIN?');
    });

    it('removes the PIN and no other data', async () => {
      const expectedValues = new Map(services.storage.values);
      expectedValues.delete('adultPinMarker');
      await submitDigits(recoveryCode);

      expect(services.secureStorage.values.size).toBe(0);
      expect(services.storage.values).toEqual(expectedValues);
    });

    it('opens the gate', async () => {
      await submitDigits(recoveryCode);
      await pressControl('Not now');

      expect(isSettingsShown()).toBe(true);
    });

    it('leads to setting a new PIN', async () => {
      await submitDigits(recoveryCode);
      await pressControl('Set a new PIN');

      expect(screen.getByLabelText('Set a PIN')).toBeOnTheScreen();
    });
  });

  describe('unreadable secure storage', () => {
    beforeEach(async () => {
      services.secureStorage.beforeRead = rejectAccess;
      await relaunchAndMultiply();
    });

    it('keeps the gate closed, with a message', () => {
      expect(screen.getByText('The PIN could not be checked')).toBeOnTheScreen();
      expect(isSettingsShown()).toBe(false);
    });

    it('can be retried', async () => {
      services.secureStorage.beforeRead = () => {};
      await pressControl('Try again');

      expect(screen.getByText('Enter the adult PIN.')).toBeOnTheScreen();
    });
  });
});

it('grants no pass when a slow read ends after the gate was left', async () => {
  let finishRead;
  services.secureStorage.beforeRead = () => new Promise((resolve) => (finishRead = resolve));
  await openAdultScreen('Settings');
  await pressControl('Back');
  finishRead();
  await flushPromises();
  await openMenuItem('Settings');

  expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
});
