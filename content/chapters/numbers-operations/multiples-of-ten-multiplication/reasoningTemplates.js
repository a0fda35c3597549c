import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatPlaceCount,
  formatProduct,
  formatText,
  getLetter,
  getOptionLetter,
  getPlaceName,
  mapResponse,
  pickChild,
  pickChildren,
  shuffleCandidates,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { applyTrailingZeroOmitted } from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';
import {
  drawOtherFact,
  explainUnitProduct,
  FACTS_ENDING_IN_ZERO,
  scaleFact,
} from './unitProducts.js';

const countZeros = (value) => [...String(value)].filter((digit) => digit === '0').length;

export function createExtraZeroQuestion(random) {
  const children = pickChildren(random, 2);
  const [correctChild, mistakenChild] = random.pickInRotation([children, children.toReversed()]);
  const placeValue = random.pickInRotation([100, 1000, 100]);
  const unitProduct = scaleFact(random.pickInRotation(FACTS_ENDING_IN_ZERO), [1, placeValue]);
  const { factors, unitCount, product } = unitProduct;
  // The wrong claim is sometimes the greater one, so that size does not identify the answer.
  const distractor = random.pickInRotation([
    applyPlaceValueOffByOne(product, 1),
    applyTrailingZeroOmitted(product),
    applyTrailingZeroOmitted(product),
  ]);
  const claims = children.map(
    (child) =>
      formatText`${child.name} gets ${child === correctChild ? product : distractor.response}.`,
  );
  const formatUnitReason = ({ name }, value) =>
    `${name}, because the product is ${formatPlaceCount(value / placeValue, placeValue)}`;
  const formatZeroReason = ({ name }, value) =>
    `${name}, because ${getPlaceName(placeValue)} always give ${countZeros(value)} zeros`;
  return createChoiceQuestion({
    prompt: `Two friends work out ${formatProduct(factors)}. ${claims.join(' ')} Who is right, and why?`,
    answer: formatUnitReason(correctChild, product),
    distractors: [mapResponse(distractor, (response) => formatZeroReason(mistakenChild, response))],
    wrongChoices: [
      formatZeroReason(correctChild, product),
      formatUnitReason(mistakenChild, distractor.response),
    ],
    clue: `Work out ${formatProduct(unitProduct.fact)} first. Which digit does that fact end in?`,
    steps: [
      ...explainUnitProduct(unitProduct),
      `${correctChild.name} is right. The ${unitCount} brings a zero of its own.`,
    ],
  });
}

export function createWrongRowQuestion(random) {
  const child = pickChild(random);
  const [zeroEndingRow, wrongRow, ...otherRows] = [
    scaleFact(random.pickInRotation(FACTS_ENDING_IN_ZERO), [1, random.pickItem([10, 100])]),
    ...random
      .shuffleItems([
        [1, 100],
        [1, 1000],
        [10, 10],
      ])
      .map((placeValues) => scaleFact(drawOtherFact(random), placeValues)),
  ];
  const rows = shuffleCandidates(random, [wrongRow, zeroEndingRow, ...otherRows]);
  const wrongProduct = applyTrailingZeroOmitted(wrongRow.product).response;
  return createTapFigureQuestion({
    prompt: `${child.name} made one mistake. Tap the row with the wrong product.`,
    figure: drawDataTable({
      headers: ['Row', 'Problem', 'Product'],
      rows: rows.map((row, index) => [
        getLetter(index),
        formatProduct(row.factors),
        row === wrongRow ? wrongProduct : row.product,
      ]),
      tapTarget: 'row',
    }),
    answer: getOptionLetter(rows, wrongRow),
    // To a child who only counts the zeros of the factors, this row has one zero too many.
    distractors: [
      {
        response: getOptionLetter(rows, zeroEndingRow),
        misconceptionId: 'trailing-zero-omitted',
      },
    ],
    clue: `Check each row with its basic fact and its unit. For the top row, start with ${formatProduct(rows[0].fact)}.`,
    steps: [
      ...explainUnitProduct(wrongRow),
      formatText`${child.name} wrote ${wrongProduct}, so Row ${getOptionLetter(rows, wrongRow)} is wrong.`,
    ],
  });
}
