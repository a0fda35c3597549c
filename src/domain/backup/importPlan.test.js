import { createRange } from '../collections.js';
import { findFutureTimestamp, matchPlayers, planImport } from './importPlan.js';

const SAM = { id: 'sam', name: 'Sam', aliasIds: ['tablet-sam'] };

function buildEntry(name, overrides) {
  return { progress: { player: { name } }, matchedBy: null, choice: null, ...overrides };
}

describe('matchPlayers', () => {
  it.each([
    { relation: 'the same id', player: { id: 'sam', name: 'Samuel' }, expectedMatch: 'id' },
    {
      relation: 'a local alias',
      player: { id: 'tablet-sam', name: 'Samuel' },
      expectedMatch: 'id',
    },
    {
      relation: 'a shared alias',
      player: { id: 'other', name: 'Samuel', aliasIds: ['tablet-sam'] },
      expectedMatch: 'id',
    },
    { relation: 'the same name', player: { id: 'other', name: 'SAM' }, expectedMatch: 'name' },
    { relation: 'nothing in common', player: { id: 'other', name: 'Ava' }, expectedMatch: null },
  ])('gives $expectedMatch for $relation', ({ player, expectedMatch }) => {
    expect(matchPlayers([player], [SAM])[0].matchedBy).toBe(expectedMatch);
  });

  it('prefers a player’s own id to another player’s alias', () => {
    const profile = { id: 'tablet-sam', name: 'Sam 2' };
    expect(matchPlayers([profile], [SAM, profile])[0].localProfile).toBe(profile);
  });

  it('does not offer a namesake who has another entry in the backup', () => {
    const players = [
      { id: 'other', name: 'Sam' },
      { id: 'sam', name: 'Sam 2' },
    ];
    expect(matchPlayers(players, [SAM]).map((match) => match.matchedBy)).toEqual([null, 'id']);
  });
});

describe('planImport', () => {
  it('does not give a kept namesake the name of a later entry', () => {
    const entries = [
      buildEntry('Sam', { matchedBy: 'name', choice: 'keepBoth' }),
      buildEntry('Sam 2'),
    ];
    expect(planImport(entries, [SAM]).map((step) => step.name)).toEqual(['Sam 3', 'Sam 2']);
  });

  it('adds up to 50 players, and still merges after that', () => {
    const profiles = createRange(49).map((index) => ({ name: `Child ${index}` }));
    const entries = [
      buildEntry('Ava'),
      buildEntry('Ben'),
      buildEntry('Child 1', { matchedBy: 'id' }),
    ];
    expect(planImport(entries, profiles).map((step) => step.action)).toEqual([
      'add',
      'skipOverLimit',
      'merge',
    ]);
  });
});

describe('findFutureTimestamp', () => {
  it.each([
    { day: 'today', date: new Date(2027, 0, 11, 23, 59), isFuture: false },
    { day: 'tomorrow', date: new Date(2027, 0, 12), isFuture: true },
  ])('reports an answer from $day: $isFuture', ({ date, isFuture }) => {
    const answeredAt = date.toISOString();
    const progress = {
      player: { createdAt: '2027-01-01T00:00:00.000Z', assignments: [] },
      histories: { 'place-value': { attempts: [{ answeredAt }], quizRecords: [] } },
    };
    expect(findFutureTimestamp(progress, new Date(2027, 0, 11, 12))).toBe(
      isFuture ? answeredAt : null,
    );
  });
});
