import { createRange } from '../../src/domain/collections.js';
import { pickChild, pickChildren } from './children.js';
import { createRandom } from './random.js';

describe('pickChild', () => {
  it('gives each question of a template a different child', () => {
    const names = createRange(8).map((index) => pickChild(createRandom('seed', index)).name);
    expect(new Set(names).size).toBe(8);
  });
});

describe('pickChildren', () => {
  it('picks names with distinct initials', () => {
    const initials = pickChildren(createRandom('seed', 0), 8).map(({ name }) => name[0]);
    expect(new Set(initials).size).toBe(8);
  });
});
