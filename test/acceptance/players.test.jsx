import { fireEvent, screen } from '@testing-library/react-native';
import { createRange } from '@/domain/collections';
import {
  addPlayer,
  createServicesWithPlayers,
  flushPromises,
  getPlayerTile,
  launchApp,
  launchToHome,
  openAdultScreen,
  openEditPlayer,
  openMenuItem,
  pressControl,
  relaunchApp,
  typeText,
} from '../support/appDriver';
import { buildPlayer } from '../support/progressBuilders';
import { finishQuiz, startPractice } from '../support/quizDriver';

const getButtonNames = () =>
  screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

async function confirmDeletion() {
  await pressControl('Delete player');
  await pressControl('Delete');
}

describe('adding a player', () => {
  it('shows only "Add player" on a fresh install', async () => {
    await launchApp();

    expect(getButtonNames()).toEqual(['Add player']);
  });

  it('shows a new player at 0%', async () => {
    await launchApp();
    await addPlayer('Sam');

    expect(screen.getByLabelText('Sam, 0%')).toBeOnTheScreen();
  });

  it.each(['Sam', 'SAM', ' sam '])('refuses "%s" when Sam exists', async (name) => {
    await launchApp();
    await addPlayer('Sam');
    await addPlayer(name);

    expect(screen.getByText('Name already used')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await launchApp();
    await addPlayer(' ');

    expect(screen.getByText('Type a name first')).toBeOnTheScreen();
  });

  it('keeps names in any script, sorted, after a relaunch', async () => {
    const services = await launchApp();
    for (const name of ['小明', 'Mary Jo', 'José', 'D’Arcy']) await addPlayer(name);
    await relaunchApp(services);

    expect(getButtonNames()).toEqual([
      'D’Arcy, 0%',
      'José, 0%',
      'Mary Jo, 0%',
      '小明, 0%',
      'Add player',
    ]);
  });

  it('adds one player for a double tap on Save', async () => {
    await launchApp();
    await pressControl('Add player');
    await typeText('Name', 'Sam');
    fireEvent.press(screen.getByLabelText('Save'));
    await pressControl('Save');

    expect(getButtonNames()).toEqual(['Sam, 0%', 'Add player']);
  });

  it('asks before a typed name is lost', async () => {
    await launchApp();
    await pressControl('Add player');
    await typeText('Name', 'Sam');
    await pressControl('Back');
    await pressControl('Stay');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('explains the limit of 50 players', async () => {
    const players = createRange(50).map((index) =>
      buildPlayer({ id: `player-${index}`, name: `Player ${index}` }),
    );
    await launchApp(createServicesWithPlayers(players));
    await pressControl('Add player');

    expect(screen.getByText(/up to 50 players/)).toBeOnTheScreen();
  });
});

describe('editing a player', () => {
  it('renames a player for good', async () => {
    const services = await launchApp();
    await addPlayer('Sam');
    await openEditPlayer('Sam');
    await typeText('Name', 'Samira');
    await pressControl('Save');
    await relaunchApp(services);

    expect(getButtonNames()).toEqual(['Samira, 0%', 'Add player']);
  });

  it('keeps the read-aloud option', async () => {
    await launchApp();
    await addPlayer('Sam');
    await openEditPlayer('Sam');
    await pressControl('Read each question aloud');
    await pressControl('Save');
    await openEditPlayer('Sam');

    expect(screen.getByLabelText('Read each question aloud')).toBeChecked();
  });

  it('saves a player under their own name', async () => {
    await launchApp();
    await addPlayer('Sam');
    await openEditPlayer('Sam');
    await pressControl('owl');
    await pressControl('Save');

    expect(screen.getByLabelText('Sam, 0%')).toBeOnTheScreen();
  });

  it('refuses another player’s name in a different letter case', async () => {
    await launchApp();
    await addPlayer('Sam');
    await addPlayer('Maya');
    await openEditPlayer('Maya');
    await typeText('Name', 'sam');
    await pressControl('Save');

    expect(screen.getByText('Name already used')).toBeOnTheScreen();
  });

  it('is an accessibility action of the tile, behind the gate', async () => {
    await launchApp();
    await addPlayer('Sam');
    fireEvent(getPlayerTile('Sam'), 'accessibilityAction', { nativeEvent: { actionName: 'edit' } });
    await flushPromises();

    expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
  });
});

describe('deleting a player', () => {
  async function playAndDeleteSam() {
    const services = await launchToHome();
    await startPractice('place-value');
    await finishQuiz();
    await relaunchApp(services);
    await openEditPlayer('Sam');
    await confirmDeletion();
    return services;
  }

  it('removes the player’s attempts from storage', async () => {
    const { storage } = await playAndDeleteSam();

    expect([...storage.values.keys()]).toEqual(['playerIndex']);
  });

  it('starts a new player of the same name at 0%', async () => {
    await playAndDeleteSam();
    await addPlayer('Sam');

    expect(screen.getByLabelText('Sam, 0%')).toBeOnTheScreen();
  });

  it('returns to the empty picker when the active, last player is deleted from Progress', async () => {
    await launchToHome();
    await openAdultScreen('Progress');
    await pressControl('Edit player');
    await confirmDeletion();

    expect(getButtonNames()).toEqual(['Add player']);
  });

  it('keeps the player when the confirmation is declined', async () => {
    await launchApp();
    await addPlayer('Sam');
    await openEditPlayer('Sam');
    await pressControl('Delete player');
    await pressControl('Keep player');
    await pressControl('Back');

    expect(screen.getByLabelText('Sam, 0%')).toBeOnTheScreen();
  });
});

it('switches player from the drawer', async () => {
  await launchToHome();
  await openMenuItem('Switch player');

  expect(screen.getByText('Who is playing?')).toBeOnTheScreen();
});

it('switches player from the avatar on Home', async () => {
  await launchToHome();
  await pressControl('Sam: switch player');

  expect(screen.getByText('Who is playing?')).toBeOnTheScreen();
});
