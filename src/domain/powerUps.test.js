import { awardPowerUp } from './powerUps.js';

it.each([
  { randomValue: 0, expected: { fiftyFifty: 9, secondChance: 9, skip: 2 } },
  { randomValue: 0.9, expected: { fiftyFifty: 9, secondChance: 8, skip: 3 } },
])(
  'awards a type below the cap when getRandom returns $randomValue',
  ({ randomValue, expected }) => {
    const powerUps = { fiftyFifty: 9, secondChance: 8, skip: 2 };

    expect(awardPowerUp(powerUps, () => randomValue).powerUps).toEqual(expected);
  },
);

it('awards nothing when all three types are at the cap', () => {
  const powerUps = { fiftyFifty: 9, secondChance: 9, skip: 9 };

  expect(awardPowerUp(powerUps, () => 0)).toEqual({ powerUps, type: null });
});
