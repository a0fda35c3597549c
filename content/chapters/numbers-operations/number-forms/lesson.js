import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import {
  drawPlaceValueChart,
  drawPlaceValueDisks,
} from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'Your school wins a giant prize check! One corner says $25,040. The long line says “twenty-five thousand, forty dollars.” Did you win two prizes? No, it is one number written in two ways.',
    ),
    createFigureBlock({
      picture: drawPlaceValueChart({ values: [25_040], header: 'periods' }),
      caption:
        'The comma splits the thousands group from the ones group. Read each group, and say “thousand” at the comma: twenty-five thousand, forty.',
    }),
    createTextBlock(
      'Digits give the **standard form**. Words give the **word form**. There is a third way, too. **Expanded form** stretches the number out to show what each digit is worth.',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: [10_000, 1000, 100, 10, 1],
        rows: [[2, 5, 0, 4, 0]],
      }),
      caption: '25,040 = 20,000 + 5,000 + 40. Each column with disks gives one part.',
    }),
    createTextBlock(
      'Words and expanded form can skip the empty places. Digits cannot! Without its zeros, your prize would shrink to $254. Each 0 keeps the other digits where they belong.',
    ),
    createExampleBlock({
      problem: 'Write “three hundred six thousand, nineteen” with digits.',
      picture: drawPlaceValueChart({ values: ['□□□□□□'], header: 'periods' }),
      steps: [
        'The words before “thousand” fill the first group: 306.',
        'The next group needs three digits. Nineteen has no hundreds, so write 0, then 1, then 9.',
        'The number is **306,019**.',
      ],
    }),
    createExampleBlock({
      problem: 'Write 200 + 70,000 + 8 in standard form.',
      steps: [
        'Put the parts in order: 70,000 + 200 + 8.',
        'There are no thousands and no tens. Each of those places gets a 0.',
        'The number is **70,208**.',
      ],
    }),
    createWatchOutBlock(
      'Do not write the parts side by side. Three thousand, forty-five is not “300045.” The 45 takes the place of the last two zeros: 3,000 + 45 = 3,045.',
    ),
  ],
  summary: [
    'Standard form uses digits: 25,040.',
    'Word form names one group at a time: twenty-five thousand, forty.',
    'Expanded form adds the values of the digits: 20,000 + 5,000 + 40.',
    'Exactly three digits follow a comma. Write 0 in each empty place.',
  ],
};
