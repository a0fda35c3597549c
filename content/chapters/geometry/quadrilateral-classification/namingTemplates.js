import {
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  formatList,
  getMatchingLetters,
  pickChild,
} from '../../../authoring/index.js';
import { drawPolygon } from '../../../figures/polygon/index.js';
import { rotatePoints } from '../../../geometry/points.js';
import { classifyQuadrilateral, hasEqualSides } from '../../../geometry/polygons.js';
import { drawLetteredGallery } from '../shared/shapeGallery.js';
import { SHAPES, tiltShape } from '../shared/shapes.js';
import { CLASS_RULES, describeProperties, markSidesAndAngles } from './quadrilaterals.js';

const { square, rectangle, rhombus, parallelogram, isoscelesTrapezoid, rightTrapezoid, kite } =
  SHAPES;

// `tiltedName` is the name that the shape gets when its tilted right angles are overlooked.
const NAMING_CASES = [
  { shape: square, tiltedName: 'Rhombus', wrongChoices: ['Rectangle', 'Parallelogram'] },
  { shape: parallelogram, wrongChoices: ['Rectangle', 'Rhombus', 'Trapezoid'] },
  { shape: rectangle, tiltedName: 'Parallelogram', wrongChoices: ['Rhombus', 'Square'] },
  { shape: rhombus, wrongChoices: ['Parallelogram', 'Square', 'Trapezoid'] },
  { shape: rightTrapezoid, wrongChoices: ['Parallelogram', 'Rectangle', 'Rhombus'] },
];

const COUNT_CASES = [
  {
    name: 'rectangle',
    shapes: [square, square, rectangle, parallelogram, rightTrapezoid, rhombus],
  },
  {
    name: 'parallelogram',
    shapes: [parallelogram, parallelogram, rectangle, square, kite, isoscelesTrapezoid],
  },
  {
    name: 'rhombus',
    shapes: [rhombus, square, rectangle, parallelogram, kite, isoscelesTrapezoid],
  },
  {
    name: 'rectangle',
    shapes: [square, square, rectangle, rectangle, parallelogram, rightTrapezoid],
  },
  {
    name: 'parallelogram',
    shapes: [parallelogram, parallelogram, rhombus, rectangle, square, rightTrapezoid],
  },
  { name: 'rhombus', shapes: [rhombus, rhombus, square, rectangle, parallelogram, rightTrapezoid] },
  { name: 'rectangle', shapes: [square, rectangle, rhombus, kite, rightTrapezoid, parallelogram] },
];

const CLAIMS = [
  { shape: square, name: 'rectangle', rotationDegrees: 25 },
  { shape: rhombus, name: 'rectangle', rotationDegrees: 145 },
  { shape: rectangle, name: 'parallelogram', rotationDegrees: 0 },
  { shape: rectangle, name: 'rhombus', rotationDegrees: 55 },
  { shape: square, name: 'rhombus', rotationDegrees: 0 },
];

export function createExactNameQuestion(random) {
  const { shape, tiltedName, wrongChoices } = random.pickInRotation(NAMING_CASES);
  const name = classifyQuadrilateral(shape);
  return createChoiceQuestion({
    prompt: 'What is the **most exact** name for this shape?',
    picture: drawPolygon(markSidesAndAngles(tiltShape(random, shape))),
    answer: capitalizeText(name),
    distractors: [
      tiltedName && {
        response: tiltedName,
        misconceptionId: 'orientation-dependent-classification',
      },
    ],
    wrongChoices,
    clue: 'Check three things: parallel sides, right angles, and equal sides.',
    steps: [
      `The shape has ${describeProperties(shape)}.`,
      hasEqualSides(shape) ? 'All 4 sides are equal.' : 'Its sides are not all equal.',
      `Its most exact name is ${name}.`,
    ],
  });
}

export function createClassCountQuestion(random) {
  const { name, shapes } = random.pickInRotation(COUNT_CASES);
  const { pluralName, text, isMatch } = CLASS_RULES[name];
  // The second copy of a shape is tilted, so that no two cells look the same.
  const outlines = random.shuffleItems(
    shapes.map((shape, index) =>
      shapes.indexOf(shape) < index ? tiltShape(random, shape) : shape,
    ),
  );
  const letters = getMatchingLetters(outlines, isMatch);
  const exactNameCount = outlines.filter(
    (vertices) => classifyQuadrilateral(vertices) === name,
  ).length;
  return createNumericQuestion({
    prompt: `How many of these shapes are **${pluralName}**?`,
    picture: drawLetteredGallery(outlines.map(markSidesAndAngles)),
    answer: letters.length,
    distractors: [{ response: exactNameCount, misconceptionId: 'shape-classes-exclusive' }],
    clue: `Say the rule for a ${name}. Test every shape, even if you know another name for it.`,
    steps: [
      `Any quadrilateral with ${text} is a ${name}, even if it has another name too.`,
      `Shapes ${formatList(letters)} pass that test.`,
      `There are ${letters.length} ${pluralName}.`,
    ],
  });
}

export function createNameClaimQuestion(random) {
  const child = pickChild(random);
  const { shape, name, rotationDegrees } = random.pickInRotation(CLAIMS);
  const { text, isMatch } = CLASS_RULES[name];
  const exactName = classifyQuadrilateral(shape);
  const confirmation = `Yes. It has ${text}.`;
  const refutation = `No. It does not have ${text}.`;
  return createChoiceQuestion({
    prompt: `${child.name} says, “This ${exactName} is also a ${name}.” Is ${child.subject} correct? Choose the best reason.`,
    picture: drawPolygon(markSidesAndAngles(rotatePoints(shape, rotationDegrees))),
    answer: isMatch(shape) ? confirmation : refutation,
    distractors: [
      { response: 'No. A shape has only one name.', misconceptionId: 'shape-classes-exclusive' },
    ],
    wrongChoices: [confirmation, refutation, 'Yes. Every four-sided shape is one.'],
    clue: `What must a shape have to be a ${name}? Check this shape for it.`,
    steps: [
      `A ${name} is any quadrilateral with ${text}.`,
      isMatch(shape)
        ? `This ${exactName} has ${text}. Yes, it is also a ${name}.`
        : `This ${exactName} does not have ${text}. No, it is not a ${name}.`,
    ],
  });
}
