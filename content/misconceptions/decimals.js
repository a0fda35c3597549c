export const decimalMisconceptions = [
  {
    id: 'tenths-not-converted',
    chapterId: 'tenths-hundredths',
    title: 'Adds tenths and hundredths without renaming',
    description:
      'Counts tenths and hundredths together as if they were the same size. For example, gets 7/100 for 3/10 + 4/100 instead of 34/100.',
    remediationActivity:
      'Put out 3 dimes and 4 pennies, and ask: “There are 7 coins, so is this 7 cents?” Have the child label the piles 3/10 and 4/100 of a dollar, then rename the dimes as 30/100 and add. Repeat with two more small handfuls.',
    studentFeedback:
      'It looks like you counted tenths and hundredths as the same size. One tenth is 10 hundredths. Rename the tenths as hundredths first.',
  },
  {
    id: 'decimal-longer-is-larger',
    chapterId: 'decimal-comparison',
    title: 'Thinks a longer decimal is greater',
    description:
      'Reads the digits after the decimal point as a whole number. For example, says that 0.45 is greater than 0.6 because 45 is greater than 6.',
    remediationActivity:
      'Write 0.6 and 0.45. Have the child build each with dimes for tenths and pennies for hundredths, then choose the pile worth more. Write 0.6 as 0.60 and compare again. Try 0.3 and 0.28, then 0.2 and 0.25, so that the shorter one does not always win.',
    studentFeedback:
      'It looks like you thought more digits make a greater decimal. The places matter, not the length. Compare ones first, then tenths, then hundredths.',
  },
  {
    id: 'decimal-shorter-is-larger',
    chapterId: 'decimal-comparison',
    title: 'Thinks a shorter decimal is greater',
    description:
      'Knows that tenths are larger than hundredths, and concludes that a decimal that stops at tenths is always the greater one. For example, says that 0.3 is greater than 0.48.',
    remediationActivity:
      'Write 0.3 and 0.48. Have the child build each with dimes for tenths and pennies for hundredths. Ask how many dimes each pile has, and point out that 0.48 has tenths too. Try 0.5 and 0.52, then 0.7 and 0.61, comparing the dimes first each time.',
    studentFeedback:
      'It looks like you thought fewer digits make a greater decimal. A longer decimal has a tenths place too. Compare ones first, then tenths, then hundredths.',
  },
  {
    id: 'decimal-placeholder-omitted',
    chapterId: 'decimal-notation',
    title: 'Leaves out the zero in hundredths',
    description:
      'Puts a single digit of hundredths right after the decimal point, where it means tenths. For example, writes 7/100 as 0.7 instead of 0.07, or 3 dollars and 5 cents as $3.5.',
    remediationActivity:
      'Draw columns for dollars, dimes, and pennies, with a decimal point after the dollars. Have the child place 7 pennies and write a digit in every column: 0.07. Repeat with 7 dimes: 0.70. Ask which is worth more, and what the zero after the point tells you in 0.07.',
    studentFeedback:
      'It looks like hundredths ended up in the tenths place. Hundredths go two places after the decimal point. When there are no tenths, a 0 holds that place.',
  },
  {
    id: 'fraction-bar-as-decimal-point',
    chapterId: 'decimal-notation',
    title: 'Treats the fraction bar as a decimal point',
    description:
      'Keeps the same two numbers and swaps the fraction bar for a decimal point, or the reverse. For example, writes 3/10 as 3.10 instead of 0.3.',
    remediationActivity:
      'Line up 10 dimes as one dollar, and have the child take 3/10 of them. Write $3.10 and $0.30, and ask which one matches the coins. Read 3/10 and 0.3 aloud, both as “three tenths.” Repeat with 7 dimes and 9 dimes.',
    studentFeedback:
      'It looks like you treated the fraction bar and the decimal point as the same thing. Say the number in words first. For example, “three tenths” is written 3/10 or 0.3.',
  },
];
