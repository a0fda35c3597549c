import {
  AVATAR_IDS,
  createPlayer,
  getLeastUsedAvatarId,
  getNameError,
  normalizeName,
  sortPlayersByName,
} from './players.js';

it.each([
  { rule: 'trims and collapses whitespace', name: ' Ana \t Lu\n', expected: 'Ana Lu' },
  { rule: 'composes accents', name: 'Zoe\u0308', expected: 'Zo\u00eb' },
  { rule: 'drops direction marks', name: '\u2068Ana\u200e\u2069', expected: 'Ana' },
  { rule: 'keeps the joiner of an emoji', name: '👩\u200d🚀', expected: '👩\u200d🚀' },
])('normalizeName $rule', ({ name, expected }) => {
  expect(normalizeName(name)).toBe(expected);
});

describe('getNameError', () => {
  it.each(['Q', 'Søren', 'مريم', '🐸'.repeat(20)])('accepts %s', (name) => {
    expect(getNameError(name, ['Ana'])).toBeNull();
  });

  it.each([
    { name: '  ', expected: 'Type a name first' },
    { name: '\u200d\u0301', expected: 'Type a name first' },
    { name: 'x'.repeat(21), expected: 'Use 20 characters or fewer' },
    { name: ' aNA ', expected: 'Name already used' },
    { name: 'ZOE\u0308', expected: 'Name already used' },
    { name: "O'Neil", expected: 'Name already used' },
  ])('rejects "$name" with "$expected"', ({ name, expected }) => {
    expect(getNameError(name, ['Ana', 'Zoë', 'O’Neil'])).toBe(expected);
  });
});

it('sorts players by name regardless of case and accents', () => {
  const players = ['Zed', 'Émile', 'ana'].map((name) => ({ name }));

  expect(sortPlayersByName(players)).toEqual(players.toReversed());
});

it('suggests the avatar that the fewest players use', () => {
  const players = [...AVATAR_IDS, AVATAR_IDS[0]].map((avatarId) => ({ avatarId }));

  expect(getLeastUsedAvatarId(players)).toBe(AVATAR_IDS[1]);
});

it('creates a player without power-ups', () => {
  expect(createPlayer({ name: 'Ana' }).powerUps).toEqual({
    fiftyFifty: 0,
    secondChance: 0,
    skip: 0,
  });
});
