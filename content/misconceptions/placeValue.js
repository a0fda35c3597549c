export const placeValueMisconceptions = [
  {
    id: 'digit-face-value',
    chapterId: 'place-value',
    title: 'Gives the digit, not its value',
    description:
      'Names a digit without using its place to tell what it is worth. For example, says that the 7 in 372,410 is worth 7 instead of 70,000.',
    remediationActivity:
      'Label four cups 1,000, 100, 10, and 1. Have the child drop 3 beans in one cup and write what they are worth. Move the same beans to each of the other cups. Then write 3,333 and ask what each 3 is worth.',
    studentFeedback:
      'It looks like you used the digit by itself, without its place. A digit’s place tells what it is worth. For example, a 7 in the hundreds place is worth 700.',
  },
  {
    id: 'place-value-off-by-one',
    chapterId: 'place-value-relationships',
    title: 'Is off by one place',
    description:
      'Lands one column away from the correct place, so a value comes out ten times too large or too small. For example, says that the 4 in 245,130 is worth 4,000 instead of 40,000.',
    remediationActivity:
      'Lay six playing cards, each from 2 to 9, in a row, with a coin in the middle as the comma. Have the child touch each card from the right and name its place: ones, tens, hundreds, and so on. Point to a card and ask what it is worth. Trade it with its left neighbor and ask again.',
    studentFeedback:
      'It looks like you landed one place away. Each place is worth ten times the place to its right. Start at the ones place and name each place as you go.',
  },
  {
    id: 'zero-placeholder-omitted',
    chapterId: 'number-forms',
    title: 'Leaves out placeholder zeros',
    description:
      'Skips an empty place instead of holding it with a zero, so other digits slide into the wrong places. For example, writes forty thousand, sixty-two as 462 or 4,062 instead of 40,062.',
    remediationActivity:
      'Draw five boxes in a row and label them from ten thousands down to ones. Say “thirty thousand, fifty-one.” Have the child write each digit in its box and put a cereal ring in each empty box as a zero. Copy the number with and without the zeros, and read both aloud.',
    studentFeedback:
      'It looks like an empty place got skipped. A zero holds that place open, so every other digit keeps its value.',
  },
  {
    id: 'number-parts-concatenated',
    chapterId: 'number-forms',
    title: 'Writes the parts side by side',
    description:
      'Writes each part of a number in full, one after the other, instead of combining the parts. For example, writes 3,000 + 45 as 300,045 instead of 3,045.',
    remediationActivity:
      'Write 3000, 200, 40, and 5 on paper strips, with digits of the same size. Have the child stack the strips, longest on the bottom and right edges lined up, to see 3245. Pull out the 200 strip and read the new number. Ask where the zeros of 3000 are hiding.',
    studentFeedback:
      'It looks like you wrote the parts side by side. The parts join into one number, with just one digit in each place. Try stacking them by place and adding.',
  },
  {
    id: 'leading-digit-comparison',
    chapterId: 'whole-number-comparison',
    title: 'Compares only the first digits',
    description:
      'Compares numbers from their first digits without checking which places those digits are in. For example, says that 9,870 is greater than 12,040 because 9 is greater than 1.',
    remediationActivity:
      'Turn lined paper sideways to make columns. Have the child write $950 and $1,200, one above the other, with the ones in the same column. Ask which prize is better, and what the 9 and the 1 are each worth. Take turns making up three more tricky pairs.',
    studentFeedback:
      'It looks like you compared the first digits without checking their places. Line up the ones first. Then compare, starting from the greatest place.',
  },
  {
    id: 'comparison-symbol-reversed',
    chapterId: 'whole-number-comparison',
    title: 'Reverses the < and > symbols',
    description:
      'May know which number is greater, but reads or writes the symbol backward. For example, chooses “4,512 < 4,215” instead of 4,512 > 4,215.',
    remediationActivity:
      'Make a V with two pencils. Write two numbers on scraps of paper, and have the child turn the V between them so that it opens toward the greater one. Read the sentence aloud from left to right. Swap the scraps, turn the V, and read again. Try five pairs.',
    studentFeedback:
      'It looks like the comparison symbol got turned around. The wide, open side faces the greater number. The point faces the smaller number.',
  },
  {
    id: 'rounding-truncation',
    chapterId: 'whole-number-rounding',
    title: 'Rounds down instead of up',
    description:
      'Changes the later digits to zeros without checking which round number is nearer. For example, rounds 46,780 to the nearest thousand as 46,000 instead of 47,000.',
    remediationActivity:
      'Label the ends of a paper strip 400 and 500. Fold it in half and label the fold 450. Call out 420, 480, and 465, and have the child place a coin at each number and slide it to the nearer end. Finish with 450, and explain that exactly halfway rounds up.',
    studentFeedback:
      'It looks like you rounded down when the number rounds up. Find the halfway point first. A number at halfway or past it rounds up.',
  },
  {
    id: 'rounding-precision-mismatch',
    chapterId: 'whole-number-rounding',
    title: 'Rounds to the wrong place',
    description:
      'Rounds to the place next to the one that was asked for. For example, rounds 46,780 to the nearest thousand as 46,800, which is the nearest hundred, instead of 47,000.',
    remediationActivity:
      'Write 3,672 in large digits. Say “nearest thousand,” and have the child put a coin under the thousands digit and count by thousands to find the two choices, 3,000 and 4,000. Move the coin and repeat for hundreds and tens. Compare the three rounded numbers.',
    studentFeedback:
      'It looks like you rounded to a different place. Find the rounding place first. Then count by that unit to find the round numbers on each side.',
  },
  {
    id: 'rounding-carry-omitted',
    chapterId: 'whole-number-rounding',
    title: 'Loses the carry when a 9 rounds up',
    description:
      'Turns a 9 into 0 when rounding up, but does not add 1 to the next place. For example, rounds 39,720 to the nearest thousand as 30,000 instead of 40,000.',
    remediationActivity:
      'Toss a rolled-up sock back and forth, counting by hundreds from 2,600 to 3,200. Write down the number after 2,900. Ask the child which two of those hundreds 2,970 is between, and which is nearer. Play again, counting by thousands from 37,000.',
    studentFeedback:
      'It looks like a 9 rounded up, but the next place stayed the same. One more than 9 makes 10, so the place to the left goes up by 1.',
  },
];
