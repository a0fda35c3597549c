import { sounds } from './sounds.js';

const FULL_SCALE = 2 ** 15;

describe.each(Object.keys(sounds))('the %s sound', (name) => {
  const levels = Array.from(sounds[name], (sample) => Math.abs(sample) / FULL_SCALE);

  it('starts and ends at amplitude 0', () => {
    expect([levels[0], levels.at(-1)]).toEqual([0, 0]);
  });

  it('peaks at 60% of full scale', () => {
    expect(Math.max(...levels)).toBeCloseTo(0.6);
  });
});
