export const factorPatternMisconceptions = [
  {
    id: 'factor-multiple-swap',
    chapterId: 'factors-multiples',
    title: 'Mixes up factors and multiples',
    description:
      'Gives a factor when a multiple is asked for, or the reverse. For example, says that 4 is a multiple of 8, although 4 is a factor of 8 and the multiples are 8, 16, 24, and so on.',
    remediationActivity:
      'Have the child split 6 beans into equal groups in every possible way and list the group sizes under “Factors of 6.” Then add 6 beans at a time and list the totals under “Multiples of 6,” starting with 6. Ask which list could go on forever.',
    studentFeedback:
      'It looks like factors and multiples traded places. Factors divide a number with nothing left over. Multiples are what you say when you skip-count by that number.',
  },
  {
    id: 'trivial-factors-omitted',
    chapterId: 'factors-multiples',
    title: 'Forgets 1 and the number as factors',
    description:
      'Leaves 1 and the number itself out of a list of factors. For example, lists 2, 3, 6, and 9 for 18, and misses 1 and 18.',
    remediationActivity:
      'Give the child 12 coins to arrange in equal rows, always starting with one long row. Write each arrangement as a pair: 1 × 12, 2 × 6, 3 × 4. Repeat with 10 coins and with 7. Ask which arrangement works for every number.',
    studentFeedback:
      'It looks like you left out 1 or the number itself. They are always factors, because 1 times a number makes that number. Start every factor list with that pair.',
  },
  {
    id: 'parity-as-primality',
    chapterId: 'prime-composite-numbers',
    title: 'Thinks odd means prime',
    description:
      'Treats every odd number as prime and every even number as composite. For example, calls 21 prime although 3 × 7 = 21, or calls 2 composite.',
    remediationActivity:
      'Count out 9, 11, 15, and 2 buttons or beans. For each pile, have the child say odd or even, then try to build a rectangle with at least 2 rows and 2 columns. A pile that makes one is composite. Ask which odd piles are composite, and which even pile is prime.',
    studentFeedback:
      'It looks like you used odd or even to decide. Some odd numbers, like 9, are composite, and the even number 2 is prime. Count the factors to be sure.',
  },
  {
    id: 'one-classified-as-prime',
    chapterId: 'prime-composite-numbers',
    title: 'Counts 1 as a prime number',
    description:
      'Includes 1 among the primes, although a prime has exactly two different factors and 1 has only one. For example, says that the least prime is 1 instead of 2.',
    remediationActivity:
      'Write 1 to 7 on scraps of paper, and have the child list each number’s factors on the back. Sort the scraps onto two plates: “exactly two factors” for primes and “more than two” for composites. Ask which number fits on neither plate, and why.',
    studentFeedback:
      'It looks like you counted 1 as a prime number. A prime has exactly two different factors. The number 1 has only one, so it is neither prime nor composite.',
  },
  {
    id: 'sequence-index-off-by-one',
    chapterId: 'number-shape-patterns',
    title: 'Is one step off in a pattern',
    description:
      'Applies a pattern’s rule one time too many or too few, usually by not counting the start as the first term. For example, with “start at 5, add 3,” gives 23 as the sixth term instead of 20.',
    remediationActivity:
      'Number five scraps of paper 1 to 5. Put 4 beans on the first, and have the child build each next pile with 2 more. Lay a spoon between neighboring piles for each “add 2.” Count the piles and the spoons, and ask how many spoons 10 piles would need.',
    studentFeedback:
      'It looks like you landed one step away in the pattern. The start counts as the first term. Try numbering each term as you go.',
  },
  {
    id: 'sequence-proportional-scaling',
    chapterId: 'number-shape-patterns',
    title: 'Treats a pattern as a times table',
    description:
      'Multiplies to jump ahead in a pattern without allowing for where it starts. For example, with “start at 5, add 3,” uses 6 × 3 to get 18 as the sixth term instead of 20.',
    remediationActivity:
      'Put 2 pennies in one cup and 7 in another for day 1. Have the child add 2 pennies to each cup for days 2 to 5 and record the totals. Ask: 5 × 2 gives day 5 for which cup? Why does it fail for the other one?',
    studentFeedback:
      'It looks like you treated the pattern like a times table. The starting number matters too. Begin at the first term and follow the rule from there.',
  },
];
