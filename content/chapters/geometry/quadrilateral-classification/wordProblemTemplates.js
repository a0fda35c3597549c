import {
  createNumericQuestion,
  createTapFigureQuestion,
  getTapResponses,
  pickChild,
  shuffleCandidates,
} from '../../../authoring/index.js';
import { drawPolygonPanels } from '../../../figures/polygon/index.js';
import { classifyQuadrilateral } from '../../../geometry/polygons.js';
import { SHAPES, tiltShape } from '../shared/shapes.js';
import { CLASS_RULES, markSidesAndAngles } from './quadrilaterals.js';

const { square, rectangle, rhombus, parallelogram, isoscelesTrapezoid } = SHAPES;

// `specialShape` belongs to the ordered class but also has a more exact name.
const ORDERS = [
  {
    buyer: 'A builder',
    item: 'tile',
    name: 'rectangle',
    typicalShape: rectangle,
    specialShape: square,
    wrongShape: parallelogram,
  },
  {
    buyer: 'A quilt maker',
    item: 'patch',
    name: 'rhombus',
    typicalShape: rhombus,
    specialShape: square,
    wrongShape: parallelogram,
  },
  {
    buyer: 'An artist',
    item: 'glass piece',
    name: 'parallelogram',
    typicalShape: parallelogram,
    specialShape: rectangle,
    wrongShape: isoscelesTrapezoid,
  },
  {
    buyer: 'A gardener',
    item: 'stone',
    name: 'parallelogram',
    typicalShape: parallelogram,
    specialShape: square,
    wrongShape: SHAPES.kite,
  },
];

// `otherShapes` do not belong to the class `name`.
const COLLECTIONS = [
  {
    items: 'stickers',
    name: 'rectangle',
    typicalShapes: 'long rectangles',
    specialName: 'square',
    otherShapes: 'rhombuses with no right angles',
  },
  {
    items: 'magnets',
    name: 'rhombus',
    typicalShapes: 'rhombuses with no right angles',
    specialName: 'square',
    otherShapes: 'long rectangles',
  },
  {
    items: 'tiles',
    name: 'parallelogram',
    typicalShapes: 'parallelograms with no right angles',
    specialName: 'rectangle',
    otherShapes: 'triangles',
  },
  {
    items: 'crackers',
    name: 'rectangle',
    typicalShapes: 'long rectangles',
    specialName: 'square',
    otherShapes: 'right triangles',
  },
  {
    items: 'paper shapes',
    name: 'parallelogram',
    typicalShapes: 'parallelograms with no right angles',
    specialName: 'square',
    otherShapes: 'triangles',
  },
];

export function createShapeOrderQuestion(random) {
  const { buyer, item, name, typicalShape, specialShape, wrongShape } =
    random.pickInRotation(ORDERS);
  const { text, isMatch } = CLASS_RULES[name];
  const shapes = shuffleCandidates(random, [
    ...[wrongShape, typicalShape, tiltShape(random, typicalShape)].map(markSidesAndAngles),
    { ...markSidesAndAngles(specialShape), misconceptionId: 'shape-classes-exclusive' },
  ]);
  const responses = getTapResponses(shapes, ({ vertices }) => !isMatch(vertices));
  return createTapFigureQuestion({
    prompt: `${buyer} needs every ${item} to be a **${name}**. Tap the ${item} that will **not** work.`,
    figure: drawPolygonPanels(shapes),
    ...responses,
    clue: `What must every ${name} have? Test each ${item} for it.`,
    steps: [
      `A ${name} needs ${text}.`,
      `Shape ${responses.distractors[0].response} is a ${classifyQuadrilateral(specialShape)}, and it passes that test too.`,
      `Shape ${responses.answer} does not have ${text}, so it will not work.`,
    ],
  });
}

export function createCollectionCountQuestion(random) {
  const { items, name, typicalShapes, specialName, otherShapes } =
    random.pickInRotation(COLLECTIONS);
  const { pluralName, text } = CLASS_RULES[name];
  const [typicalCount, specialCount, otherCount] = random.pickItems([3, 4, 5, 6, 7, 8, 9], 3);
  const answer = typicalCount + specialCount;
  const groups = random.shuffleItems([
    `${specialCount} ${specialName}s`,
    `${otherCount} ${otherShapes}`,
    `${typicalCount} ${typicalShapes}`,
  ]);
  return createNumericQuestion({
    prompt: `${pickChild(random).name} has these ${items}:\n${groups.join('\n')}\nHow many of the ${items} are **${pluralName}**?`,
    answer,
    distractors: [{ response: typicalCount, misconceptionId: 'shape-classes-exclusive' }],
    clue: `Test each kind of shape against the rule for a ${name}.`,
    steps: [
      `Every ${specialName} has ${text}, so it is a ${name} too.`,
      `The ${otherShapes} do not count. They do not have ${text}.`,
      `${specialCount} + ${typicalCount} = ${answer}, so ${answer} of the ${items} are ${pluralName}.`,
    ],
  });
}
