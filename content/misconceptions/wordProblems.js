export const wordProblemMisconceptions = [
  {
    id: 'additive-comparison-substituted',
    chapterId: 'multiplicative-comparison',
    title: 'Reads “times as many” as “more than”',
    description:
      'Mixes up comparing by multiplying with comparing by adding. For example, says that 4 times as many as 6 is 10 instead of 24.',
    remediationActivity:
      'Put 3 pieces of pasta on your plate. Have the child make one plate with 4 more than yours, and another with 4 times as many, laid out in groups of 3. Count both and write an equation for each. Switch roles with new numbers.',
    studentFeedback:
      'It looks like “times as many” got mixed up with “more than.” “Times” means equal copies of an amount. “More than” means some extra is added on.',
  },
  {
    id: 'keyword-operation-inverted',
    chapterId: 'comparison-word-problems',
    title: 'Uses the opposite operation',
    description:
      'Picks an operation from a single word, such as “more” or “times,” instead of from the whole situation. For example, answers “24 is 3 times as many as what?” with 72 instead of 8.',
    remediationActivity:
      'Hide 4 coins under a cup and show 12. Say: “I have 12. That is 3 times as many as the cup has.” Before any math, ask the child who has more, and have them draw both amounts. Lift the cup to check. Repeat with 9 hidden and “That is 3 more than the cup has.”',
    studentFeedback:
      'It looks like you used the opposite operation. Picture what you know and what is missing. Should the answer be greater or less than the number you started with?',
  },
  {
    id: 'comparison-roles-reversed',
    chapterId: 'multiplicative-comparison',
    title: 'Reverses who has more',
    description:
      'Attaches “times as many” to the wrong amount. For example, reads “Ana has 3 times as many as Ben” as if Ben had the larger amount.',
    remediationActivity:
      'Set out two plates and some crackers. Say: “You have 3 times as many as I do.” Have the child point to who gets more, put 2 crackers on the other plate, and then build the larger share. Swap “you” and “I” in the sentence and build it again.',
    studentFeedback:
      'It looks like the two amounts traded places. First ask which amount is greater. The greater amount is made of copies of the smaller one.',
  },
  {
    id: 'intermediate-result-as-answer',
    chapterId: 'multi-step-word-problems',
    title: 'Stops before the last step',
    description:
      'Does an early step correctly and gives that result as the answer. For example, with 6 packs of 12 cards and 15 given away, answers 72 instead of 57.',
    remediationActivity:
      'Fill 3 cups with 5 beans each and say: “We will cook 4 of these beans. How many beans will be left?” Have the child first write an answer sentence with a blank. After each step, label the result and ask: does this number belong in the blank? Then let the child make up a story for you.',
    studentFeedback:
      'It looks like you stopped partway. That number is a good step toward the answer! Read the question again to see what is left to do.',
  },
  {
    id: 'missing-factor-by-subtraction',
    chapterId: 'area-perimeter-problems',
    title: 'Subtracts to find a missing factor',
    description:
      'Tries to undo multiplication by subtracting instead of dividing. For example, answers 8 × □ = 48 with 40 instead of 6.',
    remediationActivity:
      'Give the child 24 square crackers or paper squares to arrange in rows of 6. Write 6 × □ = 24 and ask what the blank counts. Try both 18 and 4 in the blank to see which one works. Repeat with rows of 8 and rows of 3.',
    studentFeedback:
      'It looks like you subtracted to find a missing factor. Dividing is what undoes multiplying. Check your number by multiplying it back.',
  },
];
