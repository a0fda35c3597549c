import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawRectangle } from '../../../figures/rectangleGrid/index.js';

export default {
  blocks: [
    createTextBlock(
      'The treehouse needs a new floor! You have a stack of square tiles. They must cover the whole floor, with no gaps and no overlaps. How many tiles will it take?',
    ),
    createTextBlock(
      'The number of squares that cover a flat shape is its **area**. Each of your tiles is 1 foot long and 1 foot wide. It covers 1 **square foot**.',
    ),
    createFigureBlock({
      picture: drawRectangle({ length: 7, width: 4, unit: 'ft', tiling: 'full' }),
      caption: 'Count by rows: 7, 14, 21, 28. The area of the floor is 28 square feet.',
    }),
    createTextBlock(
      'You do not have to lay every tile to know that. The length tells how many squares fit in one row. The width tells how many rows there are.',
    ),
    createFigureBlock({
      picture: drawRectangle({ length: 7, width: 4, unit: 'ft', tiling: 'partial' }),
      caption: 'One row and one column are enough. There will be 4 rows of 7.',
    }),
    createTextBlock(
      'All the rows of a rectangle are equal, so you can multiply.\n**area = length × width**',
    ),
    createExampleBlock({
      problem: 'What is the area of this playground?',
      picture: drawRectangle({ length: 12, width: 5, unit: 'm' }),
      steps: [
        'The sides are in meters, so picture squares that are 1 meter on each side.',
        'One row holds 12 squares, and there are 5 rows.',
        '12 × 5 = **60 square meters**.',
      ],
    }),
    createExampleBlock({
      problem: 'A square napkin is 9 inches on each side. What is its area?',
      steps: [
        'A square is a rectangle whose sides are all equal.',
        'The length is 9 inches, and so is the width.',
        '9 × 9 = **81 square inches**.',
      ],
    }),
    createExampleBlock({
      problem: 'You use 24 tiles for a porch, with 8 in each row. How many rows are there?',
      steps: [
        'This time you know the area. Some number of rows of 8 makes 24.',
        'Dividing undoes multiplying: 24 ÷ 8 = **3 rows**.',
      ],
    }),
    createWatchOutBlock(
      'Adding all four sides gives the **perimeter**, the distance around the edge. It does not count the squares inside. Check your unit, too. A rope can be 28 feet long, but a floor covers 28 **square** feet.',
    ),
  ],
  summary: [
    'Area is the number of same-size squares that cover a shape.',
    'For a rectangle, area = length × width.',
    'A floor that is 7 feet by 4 feet covers 7 × 4 = 28 square feet.',
    'Area always uses square units, such as square inches or square meters.',
  ],
};
