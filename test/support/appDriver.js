// Drives the whole app through its screens, as a user would.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '@/App';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createStorageEntries } from '../../dev/simulation/storageEntries';

/** Lets storage calls and the renders that follow them finish. */
export function flushPromises() {
  return act(
    () => new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve)),
  );
}

/** Returns the services of an unlocked device that holds `players`, without histories. */
export function createServicesWithPlayers(players) {
  const progresses = players.map((player) => ({ player, histories: {} }));
  return createFakeServices({ storageEntries: createStorageEntries(progresses) });
}

/** Returns the fake `services` that the app runs on. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await flushPromises();
  return services;
}

export function relaunchApp(services) {
  screen.unmount();
  return launchApp(services);
}

/** Presses the one visible control whose accessible name matches `name`. */
export async function pressControl(name) {
  fireEvent.press(screen.getByLabelText(name));
  await flushPromises();
}

export async function typeText(fieldName, text) {
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
  await flushPromises();
}

export function pressKeys(keys) {
  for (const key of String(keys)) {
    const controls = screen.getAllByLabelText(key === '.' ? 'Decimal point' : key);
    fireEvent.press(controls.find((control) => control.props.role === 'button'));
  }
}

/** @param {'active' | 'background'} appState */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const liveCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => liveCalls.forEach(([, listener]) => listener(appState)));
  await flushPromises();
}

/** Moves the app to the background, advances the clock by `durationMs`, and resumes the app. */
export async function suspendApp({ clock }, durationMs) {
  await changeAppState('background');
  clock.advanceMs(durationMs);
  await changeAppState('active');
}

export function getGateProduct() {
  const factors = screen.getByTestId('gate-question').props.children.split(' × ');
  return factors[0] * factors[1];
}

export async function passGate() {
  pressKeys(getGateProduct());
  await pressControl('Enter');
}

export async function addPlayer(name) {
  await pressControl('Add player');
  await typeText('Name', name);
  await pressControl('Save');
}

export function getPlayerTile(name) {
  const tiles = screen.getAllByLabelText(/, \d+%$/);
  return tiles.find((tile) => tile.props.accessibilityLabel.startsWith(`${name}, `));
}

export async function openPlayer(name) {
  fireEvent.press(getPlayerTile(name));
  await flushPromises();
}

export async function openEditPlayer(name) {
  fireEvent(getPlayerTile(name), 'longPress');
  await flushPromises();
  await passGate();
}

/** Launches the app, adds Sam and opens Home. */
export async function launchToHome(services) {
  const launchedServices = await launchApp(services);
  await addPlayer('Sam');
  await openPlayer('Sam');
  return launchedServices;
}

export async function openMenuItem(name) {
  await pressControl('Menu');
  await pressControl(name);
}

export async function openAdultScreen(name) {
  await openMenuItem(name);
  await passGate();
}
