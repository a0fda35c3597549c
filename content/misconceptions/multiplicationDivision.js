export const multiplicationDivisionMisconceptions = [
  {
    id: 'trailing-zero-omitted',
    chapterId: 'multiples-of-ten-multiplication',
    title: 'Drops a zero with multiples of ten',
    description:
      'Loses a factor of ten when working with tens, hundreds, or thousands, often when the basic fact already ends in 0. For example, gets 200 for 50 × 40 instead of 2,000.',
    remediationActivity:
      'Make 4 piles of 5 dimes, or of paper scraps marked 10. Have the child say the total in tens first (“20 tens”), and then count by tens to find its value. Write 4 × 50 = 200 and underline the 20. Ask what the total would be if each piece were worth 100.',
    studentFeedback:
      'It looks like a zero went missing at the end of a number. Do the basic fact, then ask if it counts tens, hundreds, or thousands. For example, 20 tens is 200.',
  },
  {
    id: 'multiplication-carry-omitted',
    chapterId: 'one-digit-multiplication',
    title: 'Forgets to carry when multiplying',
    description:
      'Multiplies each digit but never adds the amount regrouped from the previous place. For example, gets 62 for 24 × 3 instead of 72.',
    remediationActivity:
      'Make 3 piles, each with 2 dimes and 4 pennies. Have the child gather the pennies, trade 10 for a dime, and then count all the dimes. Work 24 × 3 on paper, and circle the carried 1 that stands for the new dime. Repeat with 16 × 4.',
    studentFeedback:
      'It looks like a regrouped amount got left behind. After you multiply the next digit, add the amount that you regrouped.',
  },
  {
    id: 'carry-added-before-multiplying',
    chapterId: 'one-digit-multiplication',
    title: 'Adds the carry before multiplying',
    description:
      'Adds the carried amount to the next digit and then multiplies, so the carry is multiplied too. For example, gets 92 for 24 × 3 instead of 72.',
    remediationActivity:
      'Put 2 dimes and 4 pennies on each of 3 plates. Have the child gather the pennies and trade 10 for a dime, which stays on the table. Ask: is the new dime on every plate, or is there only one? Work 24 × 3 on paper, saying “multiply, then add.”',
    studentFeedback:
      'It looks like you added the regrouped amount before multiplying. That way, it gets multiplied too. Multiply the digit first, and then add.',
  },
  {
    id: 'partial-product-unshifted',
    chapterId: 'two-digit-multiplication',
    title: 'Multiplies tens as if they were ones',
    description:
      'Uses a tens or hundreds digit without its place value when multiplying. For example, works 34 × 26 as 34 × 2 plus 34 × 6, and gets 272 instead of 884.',
    remediationActivity:
      'Write 20 on a scrap of paper and cover its 0 with a scrap marked 3 to make 23. Ask for 12 × 23. Have the child pull the scraps apart, multiply 12 by each one, and add. Ask why 12 × 2 would be far too small. Repeat with 11 × 45.',
    studentFeedback:
      'It looks like you multiplied a digit without its place value. Say what each digit is worth before you multiply. For example, the 2 in 26 means 20.',
  },
  {
    id: 'cross-products-omitted',
    chapterId: 'two-digit-multiplication',
    title: 'Misses two of the four partial products',
    description:
      'Multiplies only tens by tens and ones by ones. For example, works 34 × 26 as 30 × 20 plus 4 × 6, and gets 624 instead of 884.',
    remediationActivity:
      'Fold a sheet of paper into four boxes. For 13 × 12, write 10 and 3 along the top, and 10 and 2 down the side. Have the child fill in 10 × 10 and 3 × 2, and then ask what belongs in the two empty boxes. Add all four and check with a calculator.',
    studentFeedback:
      'It looks like you multiplied only tens by tens and ones by ones. Each part of one factor multiplies each part of the other. Find every one of those products, and then add.',
  },
  {
    id: 'quotient-zero-omitted',
    chapterId: 'multi-digit-division',
    title: 'Leaves a zero out of the quotient',
    description:
      'Writes nothing when a place has too few to share, so other digits slide into the wrong places. For example, gets 26 for 824 ÷ 4 instead of 206.',
    remediationActivity:
      'Have the child share 2 dollar bills, 1 dime, and 2 pennies between two toys, trading the dime for pennies. Record one share in columns labeled dollars, dimes, and pennies. Ask what goes in the dimes column, and whether each toy has 16 cents or 106 cents.',
    studentFeedback:
      'It looks like a zero is missing from the quotient. When a place has too few to share, write 0 in that place. Multiply back to check.',
  },
  {
    id: 'remainder-exceeds-divisor',
    chapterId: 'division-remainders',
    title: 'Leaves a remainder that is too large',
    description:
      'Stops dividing while another full group still fits. For example, answers 38 ÷ 5 with 6 R 8 instead of 7 R 3.',
    remediationActivity:
      'Take 23 beans, make only 3 groups of 5, and announce that you are done. Have the child check the leftovers and finish the job. Take turns with new handfuls, always asking “Can we make one more group?” Ask for the greatest number of beans that could be left with groups of 5.',
    studentFeedback:
      'It looks like there is enough left over to make another group. Keep going until the remainder is less than the number you divide by.',
  },
  {
    id: 'partial-remainder-discarded',
    chapterId: 'multi-digit-division',
    title: 'Drops leftovers between division steps',
    description:
      'Divides each digit alone and loses what is left instead of trading it into the next place. For example, gets 21 for 75 ÷ 3 instead of 25.',
    remediationActivity:
      'Have the child share 7 dimes and 5 pennies among 3 plates, dimes first. When one dime is left, ask how it could still be shared. Trade it for 10 pennies and share all 15. Write 75 ÷ 3 and find the step where the 15 appears.',
    studentFeedback:
      'It looks like the leftovers from one place got dropped. Trade them for the next smaller place, like 1 ten for 10 ones. Add them to that place and keep dividing.',
  },
  {
    id: 'quotient-remainder-swap',
    chapterId: 'division-remainders',
    title: 'Swaps the quotient and the remainder',
    description:
      'Mixes up the number of full groups and the amount left over. For example, with 38 pens in packs of 5, says that 7 pens are left instead of 3. In a mixed number, the whole number and the numerator trade places.',
    remediationActivity:
      'Have the child put 14 crayons or spoons into bundles of 4. Write 14 ÷ 4 = 3 R 2, and set the bundles by the 3 and the loose ones by the 2. Label the numbers “full bundles” and “left over.” Repeat with bundles of 3 and of 5.',
    studentFeedback:
      'It looks like the quotient and the remainder traded places. The quotient comes from making equal groups or wholes. The remainder is what is left over.',
  },
  {
    id: 'remainder-rounding-reversed',
    chapterId: 'remainder-interpretation',
    title: 'Rounds a remainder the wrong way',
    description:
      'Drops leftovers that need one more group, or counts a partly filled group as full. For example, says that 50 children need 6 vans that seat 8, which leaves 2 children behind.',
    remediationActivity:
      'Use 14 beans as people and cups as cars that seat 4. Have the child load the cars, then ask two questions: how many cars are full, and how many cars are needed? Talk about why the answers differ. Repeat with 17 beans.',
    studentFeedback:
      'It looks like the leftover part needs another look. Does it need one more group, or do only full groups count? The question will tell you.',
  },
];
