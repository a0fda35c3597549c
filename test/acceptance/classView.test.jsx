import { fireEvent, screen, within } from '@testing-library/react-native';
import { getSpokenText } from '@/domain/spokenText';
import misconceptions from '../../content/generated/misconceptions.json';
import {
  createServicesWithPlayers,
  flushPromises,
  launchApp,
  launchToHome,
  openAdultScreen,
  openPlayer,
  pressControl,
  typeText,
} from '../support/appDriver';
import { buildNamedPlayer, buildNeedInChapter, buildSummary } from '../support/classBuilders';
import { buildAssignment } from '../support/domainBuilders';
import { library } from '../support/progressBuilders';
import { getPlayers, relaunchDevice } from '../support/storeDriver';

const misconception = library.getMisconception('denominators-added');
const needs = [buildNeedInChapter(misconception.id, 'fraction-addition-subtraction')];
const geometryChapters = library.getThemeChapters('geometry');
const [freeChapter, , lockedChapter] = geometryChapters;
const chapterSummaries = Object.fromEntries(geometryChapters.map(({ id }) => [id, buildSummary()]));
const PLAYERS = [
  buildNamedPlayer('Ava', { needs, chapterSummaries }),
  buildNamedPlayer('Ben', { needs }),
  buildNamedPlayer('Sam', {
    assignments: [buildAssignment({ chapterId: 'place-value', scores: [4, 5] })],
  }),
];
let services;

beforeEach(() => {
  services = createServicesWithPlayers(PLAYERS);
});

async function openClassTab() {
  await launchApp(services);
  await openPlayer('Sam');
  await openAdultScreen('Progress');
  await pressControl('Class');
}

const getChapterCard = (chapter) => within(screen.getByTestId(`chapter:${chapter.id}`));

async function assignFreeChapter() {
  await pressControl('Geometry');
  fireEvent.press(getChapterCard(freeChapter).getByLabelText('Assign'));
  await flushPromises();
}

/** Lists the players with a stored assignment of `targetId`, a chapter or misconception id. */
async function loadAssigneeNames(targetId) {
  const hasTarget = ({ chapterId, misconceptionId }) => (misconceptionId ?? chapterId) === targetId;
  return getPlayers(await relaunchDevice({ services }))
    .filter((player) => player.assignments.some(hasTarget))
    .map((player) => player.name);
}

describe('the Class tab', () => {
  it('is absent with one player', async () => {
    await launchToHome();
    await openAdultScreen('Progress');

    expect(screen.queryByLabelText('Class')).toBeNull();
  });

  it('shows mastery by theme and the date last played', async () => {
    await openClassTab();

    expect(screen.getByLabelText(/^Ava\. /)).toHaveAccessibleName(
      'Ava. 1 need. Numbers 0%. Measurement 0%. Graphs 0%. Fractions 0%. Geometry 100%. Last played Jan 5, 2027',
    );
  });

  it('marks the player who needs an adult', async () => {
    await openClassTab();

    expect(screen.getByLabelText(/Time to step in/)).toHaveTextContent(/^Sam.*Time to step in/);
  });

  it('opens the Overview of a tapped player', async () => {
    await openClassTab();
    await pressControl(/^Ben\. /);

    expect(screen.getByLabelText('Ben: choose another player')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overview')).toBeSelected();
  });

  it('shows the groups after the fifth on request', async () => {
    const sharedNeeds = misconceptions
      .slice(0, 6)
      .map(({ id }) => buildNeedInChapter(id, freeChapter.id));
    services = createServicesWithPlayers(
      ['Ava', 'Sam'].map((name) => buildNamedPlayer(name, { needs: sharedNeeds })),
    );
    await openClassTab();
    await pressControl('Show all 6 groups');

    expect(screen.getAllByLabelText(/2 children: Ava, Sam$/)).toHaveLength(6);
  });

  it('lists the players that were added through its link', async () => {
    await openClassTab();
    await pressControl('Add several players');
    await typeText('Names, one per line', 'Zoe');
    await pressControl('Add 1 player');
    await pressControl('Done');

    expect(screen.getByLabelText(/^Zoe\. .*Not started$/)).toBeOnTheScreen();
  });
});

describe('a small group', () => {
  beforeEach(openClassTab);

  it('shows its children and their activity', () => {
    expect(screen.getByLabelText(`${misconception.title}. 2 children: Ava, Ben`)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(getSpokenText(misconception.remediationActivity)),
    ).toBeOnTheScreen();
  });

  it.each([
    { control: 'Assign to group', expectedNames: ['Ava', 'Ben'] },
    { control: 'Assign to everyone', expectedNames: ['Ava', 'Ben', 'Sam'] },
  ])('assigns its need to $expectedNames with "$control"', async ({ control, expectedNames }) => {
    await pressControl(control);

    expect(await loadAssigneeNames(misconception.id)).toEqual(expectedNames);
  });
});

describe('assigning a chapter', () => {
  beforeEach(openClassTab);

  it.each([
    { controls: ['Assign a chapter'], expectedNames: ['Ava', 'Ben', 'Sam'] },
    { controls: ['Pick a chapter for this group'], expectedNames: ['Ava', 'Ben'] },
    { controls: ['Assign a chapter', /^Assign to: /, 'Ava'], expectedNames: ['Ben', 'Sam'] },
  ])('reaches $expectedNames', async ({ controls, expectedNames }) => {
    for (const control of controls) await pressControl(control);
    await assignFreeChapter();

    expect(await loadAssigneeNames(freeChapter.id)).toEqual(expectedNames);
  });

  it('needs at least one player', async () => {
    await pressControl('Assign a chapter');
    await pressControl('Assign to: All 3 players');
    await pressControl('Everyone');

    expect(screen.getByText('Choose at least one player.')).toBeOnTheScreen();
  });
});

describe('without the unlock', () => {
  beforeEach(async () => {
    services.storage.values.delete('entitlements');
    await openClassTab();
  });

  it('a need in a locked chapter cannot be assigned', () => {
    expect(screen.getByText('This chapter is locked.')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Assign to /)).toEqual([]);
  });

  it('a locked chapter cannot be assigned', async () => {
    await pressControl('Assign a chapter');
    await pressControl('Geometry');

    expect(getChapterCard(lockedChapter).queryByLabelText('Assign')).toBeNull();
  });
});
