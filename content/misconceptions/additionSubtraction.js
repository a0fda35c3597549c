export const additionSubtractionMisconceptions = [
  {
    id: 'addition-carry-omitted',
    chapterId: 'multi-digit-addition',
    title: 'Forgets to carry when adding',
    description:
      'Writes the ones digit of a column’s total but loses the ten that belongs in the next column. For example, gets 65 for 48 + 27 instead of 75.',
    remediationActivity:
      'Build 48 cents and 27 cents with dimes and pennies. Have the child push the piles together and trade 10 pennies for a dime. Then add 48 + 27 on paper and ask: where does the new dime go? Repeat with 36 + 59.',
    studentFeedback:
      'It looks like a regrouped 1 got left behind. When a column makes 10 or more, write a small 1 above the next column. Remember to add that 1 too.',
  },
  {
    id: 'operands-left-aligned',
    chapterId: 'multi-digit-addition',
    title: 'Lines numbers up on the left',
    description:
      'Lines up the first digits of numbers that have different lengths, so different places get combined. For example, treats 5,243 + 316 as 5,243 + 3,160.',
    remediationActivity:
      'Turn lined paper sideways and label four columns thousands, hundreds, tens, and ones. Read out 2,135 + 42. Have the child estimate the total, then write each number starting with its ones digit, and add. Check against the estimate, and try 364 + 5,210.',
    studentFeedback:
      'It looks like you lined up the numbers by their first digits. Line them up on the right, so ones are under ones and tens are under tens.',
  },
  {
    id: 'smaller-from-larger',
    chapterId: 'multi-digit-subtraction',
    title: 'Takes the smaller digit from the larger',
    description:
      'When the top digit is too small, subtracts that column upside down instead of regrouping. For example, gets 35 for 52 − 27 instead of 25.',
    remediationActivity:
      'Give the child 5 dimes and 2 pennies, and ask to be paid exactly 27 cents. When the pennies run short, act as the bank and trade a dime for 10 pennies. Count what is left, then record the same trade in 52 − 27 on paper. Repeat with 63 − 38.',
    studentFeedback:
      'It looks like you flipped a column and took the top digit from the bottom digit. When the top digit is too small, regroup from the next place first.',
  },
  {
    id: 'borrow-no-decrement',
    chapterId: 'multi-digit-subtraction',
    title: 'Borrows without reducing the next place',
    description:
      'Regroups to get more small units, but still counts the larger unit that was traded away. For example, gets 35 for 63 − 38 instead of 25. With mixed numbers, the answer is 1 whole too large.',
    remediationActivity:
      'Lay out 6 dimes and 3 pennies, and write 63. Have the child trade a dime for 10 pennies and write both changes: 5 dimes, 13 pennies. Count to check that it is still 63 cents. Take away 38 cents. Repeat with 41 − 16, saying “one trade, two changes.”',
    studentFeedback:
      'It looks like you made a trade but kept what you traded away. Every trade makes two changes. One part gets more, and the part you took from goes down by 1.',
  },
  {
    id: 'borrow-from-zero',
    chapterId: 'multi-digit-subtraction',
    title: 'Stops borrowing at a zero',
    description:
      'Changes a 0 to 9 when regrouping, but takes nothing from the place to its left. For example, gets 455 for 503 − 148 instead of 355.',
    remediationActivity:
      'Make paper bills marked $100, $10, and $1. Give the child three $100 bills and two $1 bills, and ask for exactly $5. Trade one bill at a time: a hundred for 10 tens, then a ten for 10 ones. Write the counts after each trade, and ask how many hundreds are left.',
    studentFeedback:
      'It looks like you changed a 0 to 9 and stopped there. A 0 has nothing to give until you trade from a place to its left. That place goes down by 1.',
  },
  {
    id: 'borrow-across-zero',
    chapterId: 'multi-digit-subtraction',
    title: 'Skips over a zero when borrowing',
    description:
      'Jumps over a 0 and makes an unequal trade, such as 1 hundred for only 10 ones, so part of the number is lost. For example, gets 265 for 503 − 148 instead of 355.',
    remediationActivity:
      'Put out 2 dollar bills and 3 pennies. Offer the child 10 pennies for a dollar, and ask why that is unfair. Make fair trades together: a dollar for 10 dimes, then a dime for 10 pennies. Record each trade above 203, then subtract 47.',
    studentFeedback:
      'It looks like you jumped over a 0 when you regrouped. Trade one place at a time. The 0 becomes 10 first, and then it can give 1 to the next place.',
  },
];
