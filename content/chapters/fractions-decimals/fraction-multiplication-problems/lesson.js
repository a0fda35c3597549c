import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { createProduct, drawProductJumps } from '../shared/fractionProducts.js';
import { drawGroupTape, drawTimesAsLongTapes } from './productWork.js';

const RIBBON_PRODUCT = createProduct(3, { numerator: 5, denominator: 8 });
const WALK_PRODUCT = createProduct(4, { numerator: 2, denominator: 5 });

export default {
  blocks: [
    createTextBlock(
      'You have 3 gifts to wrap for a party. Each gift needs 5/8 of a yard of ribbon. How much ribbon is that in all?',
    ),
    createTextBlock(
      'Ask two questions about a story like this. **How many groups** are there? **How much is in each** group? Here, the 3 gifts are the groups, and each one gets 5/8 of a yard.',
    ),
    createFigureBlock({
      picture: drawGroupTape(RIBBON_PRODUCT, '? yards'),
      caption: 'Three groups of 5 eighths make 15 eighths. So 3 × 5/8 = 15/8 yards.',
    }),
    createTextBlock(
      'No one asks for 15/8 yards at a store! Eight of the eighths make a whole yard, and 7 eighths are left over. You need 1 7/8 yards.',
    ),
    createFigureBlock({
      picture: drawProductJumps(RIBBON_PRODUCT),
      caption: 'The total is between 1 and 2. If the store sells only whole yards, buy 2.',
    }),
    createExampleBlock({
      problem:
        'The store is 2/5 of a mile from home. The party is 4 times as far from home. How far away is the party?',
      picture: drawTimesAsLongTapes(WALK_PRODUCT, {
        names: ['Store', 'Party'],
        totalLabel: '? miles',
      }),
      steps: [
        'Four times as far means 4 copies of 2/5.',
        '4 × 2/5 = 8/5.',
        'Five fifths make 1 mile, so the party is **1 3/5 miles** away.',
      ],
    }),
    createExampleBlock({
      problem:
        'You have 3 cups of frosting. You use 2/3 of a cup on each of 4 small cakes. How much is left?',
      steps: [
        'First find how much you use: 4 × 2/3 = 8/3 cups.',
        'Write the starting amount in thirds: 3 = 9/3.',
        'Subtract: 9/3 − 8/3 = **1/3 of a cup**.',
      ],
    }),
    createWatchOutBlock(
      '3 × 5/8 is not the same as 3 5/8. Each ribbon is shorter than 1 yard, so 3 ribbons must total less than 3 yards. Check that your answer makes sense in the story.',
    ),
  ],
  summary: [
    'Find the number of groups and the amount in each group. Then multiply.',
    'Take out the wholes to see how big the total is: 15/8 = 1 7/8.',
    'To buy enough, go up to the next whole number.',
    'If the story asks what is left, multiply first and then subtract.',
  ],
};
