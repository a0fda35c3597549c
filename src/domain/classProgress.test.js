import {
  buildNamedPlayer,
  buildNeedInChapter,
  buildSummary,
} from '../../test/support/classBuilders.js';
import { buildAssignment } from '../../test/support/domainBuilders.js';
import { buildPlayer, createContext, library } from '../../test/support/progressBuilders.js';
import { getClassRow, getNeedGroups } from './classProgress.js';

const FRACTION_NEED = buildNeedInChapter('denominators-added', 'fraction-addition-subtraction');
const AREA_NEED = buildNeedInChapter('area-perimeter-swap', 'rectangle-area');

function getGroups(needsByName, context = createContext()) {
  const players = Object.entries(needsByName).map(([name, needs]) =>
    buildNamedPlayer(name, { needs }),
  );
  return getNeedGroups(players, context);
}

describe('getClassRow', () => {
  it('averages mastery within each theme', () => {
    const entries = library
      .getThemeChapters('geometry')
      .map(({ id }) => [id, buildSummary({ mastery: 0.5 })]);
    const player = buildPlayer({ chapterSummaries: Object.fromEntries(entries) });

    expect(getClassRow(player, library).themePercentages).toMatchObject({
      geometry: 50,
      'fractions-decimals': 0,
    });
  });

  it('takes lastPlayed from the most recent chapter', () => {
    const chapterSummaries = {
      'place-value': buildSummary({ lastPlayed: '2027-01-06T09:00:00.000Z' }),
      'rectangle-area': buildSummary({ lastPlayed: '2026-12-20T09:00:00.000Z' }),
    };

    expect(getClassRow(buildPlayer({ chapterSummaries }), library).lastPlayed).toBe(
      '2027-01-06T09:00:00.000Z',
    );
  });

  it.each([
    { scores: [4], expected: false },
    { scores: [4, 7], expected: true },
    { scores: [4, 7, 8], expected: false },
  ])('sets needsAdult to $expected after assignment scores $scores', ({ scores, expected }) => {
    const player = buildPlayer({ assignments: [buildAssignment({ scores })] });

    expect(getClassRow(player, library).needsAdult).toBe(expected);
  });
});

describe('getNeedGroups', () => {
  const [freeChapter, , lockedChapter] = library.getThemeChapters('geometry');
  const needsInTwoChapters = {
    Ava: [buildNeedInChapter('denominators-added', freeChapter.id)],
    Ben: [buildNeedInChapter('denominators-added', lockedChapter.id)],
    Kai: [buildNeedInChapter('denominators-added', lockedChapter.id)],
  };

  it('lists the largest group first', () => {
    const groups = getGroups({
      Ava: [AREA_NEED],
      Ben: [AREA_NEED, FRACTION_NEED],
      Kai: [FRACTION_NEED],
      Mei: [FRACTION_NEED],
    });

    expect(groups.map((group) => group.players.map((player) => player.name))).toEqual([
      ['Ben', 'Kai', 'Mei'],
      ['Ava', 'Ben'],
    ]);
  });

  it('makes no group of one active and one resolved need', () => {
    const resolvedNeed = { ...AREA_NEED, status: 'resolved' };

    expect(getGroups({ Ava: [AREA_NEED], Ben: [resolvedNeed] })).toEqual([]);
  });

  it('selects the chapter that suits the most members', () => {
    expect(getGroups(needsInTwoChapters)[0].chapter).toEqual(lockedChapter);
  });

  it('prefers a playable chapter to a locked one', () => {
    const [group] = getGroups(needsInTwoChapters, { library, entitlements: [] });

    expect(group.chapter).toEqual(freeChapter);
  });
});
