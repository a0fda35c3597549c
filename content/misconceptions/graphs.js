export const graphMisconceptions = [
  {
    id: 'scale-interval-as-one',
    chapterId: 'scaled-bar-graphs',
    title: 'Counts each step of a scale as 1',
    description:
      'Counts grid steps, pictures, or wedges without using what each one stands for. For example, reads a bar that is 6 steps tall, on a scale of 5 per step, as 6 instead of 30.',
    remediationActivity:
      'Put 5 beans in each of 4 cups and line the cups up like a bar. Ask the child how many cups there are, and then how many beans. Draw the bar with a scale marked 0, 5, 10, 15, 20. Change to 2 beans per cup, and have the child relabel the scale.',
    studentFeedback:
      'It looks like you counted each step or picture as 1. Each one can stand for more than that. Find what one is worth, and then count by that number.',
  },
  {
    id: 'partial-symbol-miscounted',
    chapterId: 'scaled-picture-graphs',
    title: 'Miscounts half pictures',
    description:
      'Counts half a picture in a picture graph as a whole one, or skips it. For example, reads 3 1/2 pictures worth 4 each as 16 or 12 instead of 14.',
    remediationActivity:
      'Cut out three paper circles and put 4 raisins on each. Have the child cut one circle in half and share its raisins between the halves. Lay out 2 1/2 circles and count the raisins. Ask what the same circles would show if each whole one held 10.',
    studentFeedback:
      'It looks like the half picture got miscounted. Half a picture is worth half of the number in the key.',
  },
  {
    id: 'tick-count-as-interval-count',
    chapterId: 'ruler-measurement-data',
    title: 'Counts marks instead of spaces',
    description:
      'Counts the marks on a ruler or number line instead of the equal spaces between them. For example, sees 5 marks from 0 to 1 and calls the parts fifths instead of fourths.',
    remediationActivity:
      'Lay 5 spoons across the floor, one step apart, and label the first 0 and the last 1. Have the child stand at 0 and count the steps to 1. Ask why 5 spoons make only 4 steps. Walk it again, saying “one fourth, two fourths” as each step lands.',
    studentFeedback:
      'It looks like you counted the marks instead of the spaces. Put your finger on the starting mark. Count 1 only after you move across a space.',
  },
  {
    id: 'value-frequency-swap',
    chapterId: 'fraction-line-plots',
    title: 'Confuses a stack’s height with its value',
    description:
      'Mixes up how many X marks a line plot has in a stack with the measurement under the stack. For example, picks 1/4 inch as the longest length because it has the most X marks, although one X is at 3/4 inch.',
    remediationActivity:
      'Gather three small spoons of one size and one long spoon. Have the child measure each, draw a number line, and mark an X for each length. Ask: which length is most common, and which is longest? Hold up the spoons that match each answer.',
    studentFeedback:
      'It looks like the number of X marks got mixed up with the measurement. A stack’s height tells how many. The number under it tells the size of each one.',
  },
  {
    id: 'frequency-ignored',
    chapterId: 'line-plot-problems',
    title: 'Counts each stack only once',
    description:
      'Uses each measurement on a line plot once, however many X marks are above it. For example, totals three X marks at 1/8 and one at 3/8 as 4/8 instead of 6/8.',
    remediationActivity:
      'Pour 1/4 cup of rice into each of three bowls, and 3/4 cup into one more bowl. Have the child draw a line plot with one X for each bowl. Empty the bowls into a pot one at a time, crossing off an X and adding its amount each time. Measure the total to check.',
    studentFeedback:
      'It looks like you counted a stack just once. Every X stands for its own measurement. Count each X, even when several are in the same stack.',
  },
];
