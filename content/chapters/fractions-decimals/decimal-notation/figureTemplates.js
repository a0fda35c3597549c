import {
  createNumericQuestion,
  createTapFigureQuestion,
  drawDistinctDigitNumber,
  formatDecimal,
  formatPartCount,
  getDigit,
  getLetter,
  getOptionLetter,
  mapResponse,
  pickChild,
  repeatItem,
} from '../../../authoring/index.js';
import { drawDecimalGrid } from '../../../figures/decimalGrid.js';
import { drawRuler } from '../../../figures/measurementScale/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';
import {
  createPlaceValueDistractor,
  drawDecimal,
  explainPlaces,
  FEW_HUNDREDTHS,
  formatUnitForm,
  MANY_HUNDREDTHS,
  needsPlaceholder,
  TENTHS,
} from './decimals.js';

const DECIMAL_PLACES = [
  { name: 'tenths', placeValue: 0.1, hundredthCount: 10, ordinal: 'first', columnIndex: 2 },
  { name: 'hundredths', placeValue: 0.01, hundredthCount: 1, ordinal: 'second', columnIndex: 3 },
];

export function createGridDecimalQuestion(random) {
  const form = random.pickInRotation([FEW_HUNDREDTHS, TENTHS, FEW_HUNDREDTHS, MANY_HUNDREDTHS]);
  const decimal = drawDecimal(random, form, random.pickInRotation([0, 1, 2]));
  const { whole, numerator, denominator, decimalText } = decimal;
  const shadedCounts = [...repeatItem(denominator, whole), numerator];
  return createNumericQuestion({
    prompt: 'A big square is one whole. What decimal names the shaded amount?',
    picture: drawDecimalGrid({
      grids: shadedCounts.map((shadedCount) => ({ partCount: denominator, shadedCount })),
    }),
    answer: decimalText,
    distractors: [createPlaceValueDistractor(decimal)],
    clue: 'Count any full wholes first. Then decide if the small parts are tenths or hundredths.',
    steps: [
      `A whole has ${denominator} equal parts, so the shading shows ${formatUnitForm(decimal)}.`,
      explainPlaces(decimal),
      `The decimal is ${decimalText}.`,
    ],
  });
}

export function createLinePointQuestion(random) {
  const denominator = random.pickInRotation([10, 100]);
  // As hundredths, these digits keep the point clear of the ticks on both sides.
  const decimal = drawDecimal(
    random,
    { denominator, numerators: [3, 4, 7, 5] },
    random.pickInRotation([0, 1, 3]),
  );
  const { whole, numerator: digit, hundredths, decimalText } = decimal;
  // Tap regions need two tenths between candidates.
  const tenthsOffsets = digit % 2 === 0 ? [40, 60, 80] : [30, 50, 70];
  const offsets = [digit, ...tenthsOffsets];
  const candidateValues = offsets.map((offset) => (whole * 100 + offset) / 100);
  const getRegionId = (value) => getOptionLetter(candidateValues, Number(value));
  const distractor = createPlaceValueDistractor(decimal);
  const answer = getRegionId(hundredths / 100);
  return createTapFigureQuestion({
    prompt: `Tap the point that shows **${decimalText}**.`,
    figure: drawNumberLine({
      min: whole,
      max: whole + 1,
      intervalCount: 10,
      labelFormat: 'decimal',
      labeledTicks: [whole, whole + 1],
      candidateValues,
    }),
    answer,
    distractors: [mapResponse(distractor, getRegionId)],
    clue: `Each space on the line is one tenth. Is the ${digit} in ${decimalText} counting tenths or hundredths?`,
    steps: [
      `${decimalText} is ${formatUnitForm(decimal)}.`,
      needsPlaceholder(decimal)
        ? `One space is 10 hundredths, so move less than one space past ${whole}.`
        : `Each space is 1 tenth, so move ${digit} spaces past ${whole}.`,
      `That is Point ${answer}.`,
    ],
  });
}

export function createDecimalPlaceQuestion(random) {
  const { name, placeValue, hundredthCount, ordinal, columnIndex } =
    random.pickInRotation(DECIMAL_PLACES);
  const hundredths = drawDistinctDigitNumber(random, 4);
  const chart = drawPlaceValueChart({
    values: [formatDecimal(hundredths)],
    header: 'letters',
    isTappable: true,
  });
  return createTapFigureQuestion({
    prompt: `Tap the digit in the **${name}** place.`,
    figure: { ...chart, altText: `${chart.altText} The decimal point is between Columns B and C.` },
    answer: placeValue,
    distractors: [applyPlaceValueOffByOne(placeValue, name === 'tenths' ? -1 : 1)],
    clue: 'Find the decimal point. Parts that are smaller than one whole come after it.',
    steps: [
      `The ${name} place is the ${ordinal} place to the right of the decimal point.`,
      `The ${name} digit is the ${getDigit(hundredths, hundredthCount)} in Column ${getLetter(columnIndex)}.`,
    ],
  });
}

export function createTapeReadingQuestion(random) {
  const { name } = pickChild(random);
  const { event, wholes } = random.pickInRotation([
    { event: `${name} landed in the long jump`, wholes: [1, 2] },
    { event: `${name}’s beanbag landed`, wholes: [3, 4, 5] },
    { event: `${name}’s toy car stopped`, wholes: [1, 2, 3] },
  ]);
  // With a numerator of 9, counting ticks and copying the end label would give the same response.
  const decimal = drawDecimal(
    random,
    { denominator: random.pickInRotation([10, 100]), numerators: [4, 7, 6, 8, 3] },
    random.pickItem(wholes),
  );
  const { whole, numerator, denominator, hundredths, decimalText } = decimal;
  const spaceHundredths = 100 / denominator;
  const max = (whole * 100 + 10 * spaceHundredths) / 100;
  return createNumericQuestion({
    prompt: `Here is part of a tape measure. The flag shows where ${event}. Write the distance in meters as a decimal.`,
    picture: drawRuler({
      min: whole,
      max,
      intervalCount: 10,
      labelInterval: 10,
      unit: 'meters',
      flagValue: hundredths / 100,
    }),
    answer: decimalText,
    unit: 'meters',
    distractors: [
      createPlaceValueDistractor(decimal),
      {
        response: formatDecimal(hundredths + spaceHundredths),
        misconceptionId: 'tick-count-as-interval-count',
      },
    ],
    clue: `There are 10 spaces from ${whole} to ${max}. Is each space a tenth or a hundredth of a meter?`,
    steps: [
      `The 10 spaces from ${whole} to ${max} are each ${formatPartCount(1, denominator)} of a meter. The flag is ${numerator} spaces past ${whole}.`,
      explainPlaces(decimal),
      `The flag is at ${decimalText} meters.`,
    ],
  });
}
