export const fractionMisconceptions = [
  {
    id: 'part-to-part-fraction',
    chapterId: 'unit-fraction-multiples',
    title: 'Compares a part with the other part',
    description:
      'Uses the number of remaining parts as the denominator, instead of all the parts in the whole. For example, calls 3 shaded parts out of 8 equal parts 3/5 instead of 3/8.',
    remediationActivity:
      'Cut a slice of toast into 4 equal pieces. Have the child count them all and write 4 as the denominator first. Spread jam on 1 piece and write the numerator. Add jam to one more piece at a time, and ask why the denominator stays 4.',
    studentFeedback:
      'It looks like you used the denominator to count only the leftover parts. The denominator counts all the equal parts in one whole.',
  },
  {
    id: 'numerator-denominator-swap',
    chapterId: 'unit-fraction-multiples',
    title: 'Writes the fraction upside down',
    description:
      'Puts the number of parts in the whole on top and the number of counted parts on the bottom. For example, writes 3 of 8 equal parts as 8/3 instead of 3/8.',
    remediationActivity:
      'Cut a paper strip into 4 equal pieces and write “fourth” on each. Hand over 3 pieces, and have the child say “three fourths” and write it: how many on top, what size below. Ask whether 4/3 would be more or less than one strip. Repeat with eighths.',
    studentFeedback:
      'It looks like the numerator and the denominator traded places. The top number counts the pieces you have. The bottom number tells how many pieces make one whole.',
  },
  {
    id: 'unequal-parts-counted',
    chapterId: 'unit-fraction-multiples',
    title: 'Counts parts that are not equal',
    description:
      'Names a fraction by counting pieces without checking that they are the same size. For example, when a bar is cut into one half and two fourths, calls a small piece 1/3 instead of 1/4.',
    remediationActivity:
      'Cut a sheet of paper in half, then cut one half in half again. Take the big piece and say: “Three pieces, so we each get a third. Fair?” Have the child stack the pieces to compare them, make one more cut so that all are equal, and name one piece.',
    studentFeedback:
      'It looks like you counted pieces that are not the same size. A fraction needs equal parts. Ask how many copies of one piece would fill the whole.',
  },
  {
    id: 'equivalence-additive',
    chapterId: 'equivalent-fraction-generation',
    title: 'Adds to make an equivalent fraction',
    description:
      'Adds or subtracts the same number on the top and bottom, instead of multiplying or dividing. For example, renames 2/3 as 5/6 instead of 4/6.',
    remediationActivity:
      'Fold two matching paper strips in half and color 1/2 of one. Fold both in half again. Adding 2 to the top and bottom of 1/2 gives 3/4, so have the child color 3/4 of the other strip and compare. Ask what the new fold really did to each piece.',
    studentFeedback:
      'It looks like you added or subtracted the same number on the top and bottom. That changes the amount. To keep it equal, multiply or divide both by the same number.',
  },
  {
    id: 'equivalence-one-term-scaled',
    chapterId: 'equivalent-fraction-models',
    title: 'Changes only one number of a fraction',
    description:
      'Changes the denominator and copies the numerator, or the reverse, when renaming a fraction. For example, renames 2/3 as 2/12 instead of 8/12.',
    remediationActivity:
      'Fold a sheet of paper into 4 equal parts and color 3. Have the child write 3/4, then fold the sheet in half the other way and open it. Count all the parts, then the colored parts. Ask which numbers changed, and write 3/4 = 6/8.',
    studentFeedback:
      'It looks like only one number in the fraction changed. When the pieces change size, you need a different number of them. Multiply or divide the top and bottom by the same number.',
  },
  {
    id: 'larger-denominator-is-larger',
    chapterId: 'unlike-fraction-comparison',
    title: 'Thinks a larger denominator means more',
    description:
      'Picks the fraction with the larger denominator as the greater one, although more parts make each part smaller. For example, says that 3/8 is greater than 3/4.',
    remediationActivity:
      'Take two matching paper strips and call them fruit bars. Have the child cut one into 4 equal pieces and the other into 8. Line up 3 pieces from each, and ask which snack is bigger and why. Then ask whether 3 pieces would be more or less if the strip were cut into 16.',
    studentFeedback:
      'It looks like you thought a greater denominator makes a greater fraction. Cutting a whole into more parts makes each part smaller. Think about the size of the pieces too.',
  },
  {
    id: 'numerator-only-comparison',
    chapterId: 'unlike-fraction-comparison',
    title: 'Compares only the numerators',
    description:
      'Compares how many pieces there are and ignores how large they are. For example, says that 5/12 is greater than 2/3 because 5 is greater than 2.',
    remediationActivity:
      'Have the child pour three 1/4-cup scoops of water into one glass, and two 1/2-cup scoops into a matching glass. Ask which glass got more scoops and which has more water. Write 3/4 and 2/2, and ask what the top numbers leave out.',
    studentFeedback:
      'It looks like you compared only the numbers of pieces. The size of the pieces matters too. A few big pieces can be more than many small ones.',
  },
  {
    id: 'term-difference-comparison',
    chapterId: 'benchmark-fraction-comparison',
    title: 'Compares only the missing pieces',
    description:
      'Counts how many pieces each fraction is short of a whole, without considering their size. For example, says that 3/4 and 7/8 are equal because each is missing 1 piece.',
    remediationActivity:
      'Fold one paper strip into fourths and a matching strip into eighths. Have the child tear one piece off each and compare the torn pieces. Ask which strip lost less. Line up what is left to check, and write 7/8 > 3/4.',
    studentFeedback:
      'It looks like you counted only how many pieces are missing. Missing pieces can be different sizes. Think about how much of the whole is missing.',
  },
  {
    id: 'whole-size-ignored',
    chapterId: 'benchmark-fraction-comparison',
    title: 'Ignores the size of the whole',
    description:
      'Compares or adds parts of different wholes as if the wholes were the same size. For example, says that 1/2 of a small pizza is as much as 1/2 of a large pizza.',
    remediationActivity:
      'Have the child cut a sticky note and a large sheet of paper in half. Pretend that both are brownies, and offer to trade your small half for the large half. Ask why the trade is unfair when both are 1/2. Find two things whose halves would be a fair trade.',
    studentFeedback:
      'It looks like you treated different wholes as the same size. Half of a big whole is more than half of a small one. Check that the wholes match first.',
  },
  {
    id: 'denominators-added',
    chapterId: 'fraction-addition-subtraction',
    title: 'Adds the denominators',
    description:
      'Adds the bottom numbers as well as the top numbers, as if joining pieces made them smaller. For example, gets 5/16 for 3/8 + 2/8 instead of 5/8.',
    remediationActivity:
      'Fold a paper strip in half three times to make eighths. Have the child color 2 parts, then 3 more in another color, and say “2 eighths and 3 eighths make 5 eighths.” Ask: did the parts change size? Are there 16 parts anywhere? Write the equation together.',
    studentFeedback:
      'It looks like you added the denominators. The pieces stay the same size, so the denominator stays the same.',
  },
  {
    id: 'whole-as-numerator-units',
    chapterId: 'mixed-number-conversion',
    title: 'Counts each whole as a single piece',
    description:
      'Combines a whole number directly with the numerator, as if each whole or each group were a single piece. For example, writes 2 3/4 as 5/4 instead of 11/4.',
    remediationActivity:
      'Cut a sheet of paper into fourths, and put 3 of the pieces beside 2 whole sheets. Ask the child to guess how many fourths there are in all. Cut the whole sheets into fourths and count. Write 4 + 4 + 3 = 11, and ask why each whole counted as 4 instead of 1.',
    studentFeedback:
      'It looks like you treated the whole number like part of the numerator. A whole number does not count single pieces. First find how many pieces each whole or group has.',
  },
  {
    id: 'mixed-regroup-base-ten',
    chapterId: 'mixed-number-addition-subtraction',
    title: 'Trades one whole for 10 pieces',
    description:
      'Regroups a whole as 10 pieces, as in whole-number arithmetic, whatever the denominator is. For example, renames 4 1/8 as 3 11/8 instead of 3 9/8.',
    remediationActivity:
      'Have the child fill a 1-cup measure with water using a 1/4-cup scoop, then a 1/3-cup scoop, counting each time. Write 1 = 4/4 and 1 = 3/3. Ask where each count shows up in the fraction. Then ask how many fourths are in 1 1/4 cups, and scoop to check.',
    studentFeedback:
      'It looks like you counted 10 pieces as one whole. The denominator tells how many pieces make a whole. For example, 1 whole is 4 fourths or 8 eighths.',
  },
  {
    id: 'mixed-smaller-from-larger',
    chapterId: 'mixed-number-addition-subtraction',
    title: 'Subtracts the fraction parts backward',
    description:
      'When the first fraction part is too small, subtracts the parts in reverse instead of renaming a whole. For example, gets 3 2/5 for 4 1/5 − 1 3/5 instead of 2 3/5.',
    remediationActivity:
      'Give the child 3 whole paper strips and 1/4 of a strip, and ask for 1 3/4 strips. When there are too few fourths, have the child cut one whole into fourths. Write 3 1/4 = 2 5/4, hand over the strips, and count what is left.',
    studentFeedback:
      'It looks like you subtracted the fraction parts backward. When there are not enough pieces to take away, rename 1 whole as pieces first.',
  },
  {
    id: 'both-terms-multiplied',
    chapterId: 'fraction-multiplication',
    title: 'Multiplies the denominator',
    description:
      'Multiplies the denominator by the whole number, as if more groups made the pieces smaller. For example, gets 6/15 or 2/15 for 3 × 2/5 instead of 6/5.',
    remediationActivity:
      'Have the child put two 1/3-cup scoops of rice in each of 4 bowls. Ask how many scoops that took, and whether the scoop ever changed size. Say “4 groups of 2 thirds is 8 thirds,” and write 4 × 2/3 = 8/3. Repeat with a 1/4-cup scoop.',
    studentFeedback:
      'It looks like you multiplied the denominator. More groups give you more pieces, but the pieces stay the same size. Multiply only the numerator.',
  },
  {
    id: 'product-as-mixed-number',
    chapterId: 'fraction-multiplication',
    title: 'Reads a product as a mixed number',
    description:
      'Writes the whole number next to the fraction, which adds them instead of multiplying. For example, gets 3 2/5 for 3 × 2/5 instead of 6/5.',
    remediationActivity:
      'Have the child pour 1/2 cup of water into a bowl 3 times. Into a matching bowl, pour 3 full cups and 1/2 cup. Compare the bowls. Write 3 × 1/2 and 3 1/2 on scraps of paper, and have the child match each one to its bowl and explain why.',
    studentFeedback:
      'It looks like you added the whole number and the fraction, as in a mixed number. Here, the whole number tells how many groups there are. Count the pieces in all the groups.',
  },
];
