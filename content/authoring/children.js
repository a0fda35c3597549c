import { areItemsDistinct } from './lists.js';

// Names have at most six letters, so that they fit figure labels. Both pronoun sets take singular
// verbs, so a story needs no verb agreement logic.
const SHE_PRONOUNS = { subject: 'she', object: 'her', possessive: 'her' };
const HE_PRONOUNS = { subject: 'he', object: 'him', possessive: 'his' };

const GIRL_NAMES = (
  'Aisha Bella Camila Dalia Emma Fatima Grace Hana Imani Jada Keira Lucia ' +
  'Mei Nora Olivia Priya Quinn Rosa Sofia Tala Uma Vera Yara Zoe'
).split(' ');
const BOY_NAMES = (
  'Mateo Noah Omar Pablo Ravi Sam Theo Victor Wyatt Yusuf Zane Amir ' +
  'Ben Carlos Diego Eli Felix Gabe Henry Isaac Jamal Kenji Leo Kofi'
).split(' ');

// Interleaved, so that consecutive questions alternate between girls and boys.
const CHILDREN = GIRL_NAMES.flatMap((girlName, index) => [
  { name: girlName, ...SHE_PRONOUNS },
  { name: BOY_NAMES[index], ...HE_PRONOUNS },
]);

/**
 * Returns the question's one child, who appears in no other question of the template.
 * A second call returns the same child: use `pickChildren` for several.
 * @returns {{ name: string, subject: string, object: string, possessive: string }}
 */
export function pickChild(random) {
  return random.pickInRotation(CHILDREN);
}

/** Returns `count` children, at most 8, whose names start with different letters. */
export function pickChildren(random, count) {
  return random.drawUntil(
    () => random.pickItems(CHILDREN, count),
    (children) => areItemsDistinct(children.map(({ name }) => name[0])),
  );
}
