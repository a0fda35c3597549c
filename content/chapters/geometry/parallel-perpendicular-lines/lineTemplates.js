import {
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatCount,
  getTapResponses,
  pickChild,
} from '../../../authoring/index.js';
import { drawLineDiagram, drawLineDiagramPanels } from '../../../figures/lineDiagram/index.js';
import { ORIGIN } from '../../../geometry/points.js';
import {
  createLineStroke,
  createPairDiagram,
  DEFINITIONS,
  findMisconceptionId,
  LINE_PAIRS,
  RELATIONS,
} from './linePairs.js';

const RELATION_CHOICES = {
  parallel: 'Parallel lines',
  perpendicular: 'Perpendicular lines',
  intersecting: 'Intersecting, but not perpendicular',
};

const CLAIM_CHOICES = {
  parallel: {
    confirmation: 'Yes. The gap never changes.',
    refutation: 'No. They will meet farther on.',
    byContact: 'Yes. Any gap makes lines parallel.',
    byTilt: 'No. Parallel lines cannot be slanted.',
  },
  perpendicular: {
    confirmation: 'Yes. They make right angles.',
    refutation: 'No. They make no right angles.',
    byContact: 'Yes. Crossing is all it takes.',
    byTilt: 'No. One line must lie flat.',
  },
};

const CLAIMS = [
  { pair: LINE_PAIRS.converging, claimedRelation: 'parallel', rotationDegrees: 115 },
  { pair: LINE_PAIRS.perpendicular, claimedRelation: 'perpendicular', rotationDegrees: 25 },
  { pair: LINE_PAIRS.crossing, claimedRelation: 'perpendicular', rotationDegrees: 65 },
  { pair: LINE_PAIRS.parallel, claimedRelation: 'parallel', rotationDegrees: 125 },
  { pair: LINE_PAIRS.converging, claimedRelation: 'parallel', rotationDegrees: 195 },
  { pair: LINE_PAIRS.perpendicular, claimedRelation: 'perpendicular', rotationDegrees: 135 },
];

const LINE_COUNT_CASES = [
  { relation: 'perpendicular', counts: { parallel: 1, perpendicular: 2 } },
  { relation: 'parallel', counts: { parallel: 2, perpendicular: 1 } },
  { relation: 'perpendicular', counts: { parallel: 2, perpendicular: 3 } },
  { relation: 'parallel', counts: { parallel: 1, perpendicular: 3 } },
];

export function createLinePairQuestion(random) {
  const targetRelation = random.pickInRotation(RELATIONS);
  const pairs = random.shuffleItems(Object.values(LINE_PAIRS));
  const rotations = random.shuffleItems([0, 20, 35, 150]);
  const diagrams = pairs
    .map((pair, index) => createPairDiagram(pair, rotations[index]))
    .map((diagram) => ({
      ...diagram,
      misconceptionId: findMisconceptionId(diagram, targetRelation),
    }));
  const responses = getTapResponses(diagrams, ({ relation }) => relation === targetRelation);
  return createTapFigureQuestion({
    prompt: `Tap the pair of **${targetRelation}** lines.`,
    figure: drawLineDiagramPanels(diagrams, 'Pair'),
    ...responses,
    clue: 'Imagine each pair going on forever. Do the lines meet? If so, what kind of corner do they make?',
    steps: [DEFINITIONS[targetRelation], `Only the lines in pair ${responses.answer} do that.`],
  });
}

export function createPairNameQuestion(random) {
  const pair = random.pickInRotation(Object.values(LINE_PAIRS));
  const diagram = createPairDiagram(pair, random.pickItem([15, 25, 150, 160]));
  const answer = RELATION_CHOICES[diagram.relation];
  return createChoiceQuestion({
    prompt: 'Which words describe these two lines?',
    picture: drawLineDiagram(diagram),
    answer,
    distractors: RELATIONS.map((relation) => ({
      response: RELATION_CHOICES[relation],
      misconceptionId: findMisconceptionId(diagram, relation),
    })).filter(({ misconceptionId }) => misconceptionId),
    wrongChoices: [...Object.values(RELATION_CHOICES), 'Both parallel and perpendicular'],
    clue: 'Lines go on forever. Decide whether these ever meet. Then look for a square corner.',
    steps: [
      `The lines ${pair.appearance}.`,
      pair === LINE_PAIRS.converging && 'Lines go on forever, so these will meet farther on.',
      diagram.relation === 'intersecting' && 'They do not make a right angle where they meet.',
      `They are ${answer.toLowerCase()}.`,
    ],
  });
}

export function createPairClaimQuestion(random) {
  const child = pickChild(random);
  const { pair, claimedRelation, rotationDegrees } = random.pickInRotation(CLAIMS);
  const diagram = createPairDiagram(pair, rotationDegrees);
  const choices = CLAIM_CHOICES[claimedRelation];
  const isClaimTrue = diagram.relation === claimedRelation;
  return createChoiceQuestion({
    prompt: `${child.name} says these lines are ${claimedRelation}. Are they? Choose the best reason.`,
    picture: drawLineDiagram(diagram),
    answer: isClaimTrue ? choices.confirmation : choices.refutation,
    distractors: [
      { response: choices.byContact, misconceptionId: 'line-relation-by-visible-intersection' },
      { response: choices.byTilt, misconceptionId: 'orientation-dependent-classification' },
    ],
    wrongChoices: Object.values(choices),
    clue: `Say what ${claimedRelation} means. Then check that these lines do exactly that.`,
    steps: [
      `${DEFINITIONS[claimedRelation]} A tilt does not matter.`,
      `These lines ${pair.appearance}.`,
      isClaimTrue ? choices.confirmation : choices.refutation,
    ],
  });
}

/** Draws line PQ with `counts` related lines, one crossing line and one converging line. */
function drawLineSet(counts) {
  const crossings = [-58, -26, 6].slice(0, counts.perpendicular).map((x) => ({ x, y: 0 }));
  const parallelCenters = [-34, -56].slice(0, counts.parallel).map((y) => ({ x: 0, y }));
  return drawLineDiagram({
    strokes: [
      ...[ORIGIN, ...parallelCenters].map((center) => createLineStroke(center, 0, 115)),
      ...crossings.map((center) => createLineStroke(center, 90, 77)),
      createLineStroke({ x: 62, y: 0 }, 65, 82),
      createLineStroke({ x: 0, y: 38 }, 10, 115),
    ],
    points: [
      { x: -90, y: 0, name: 'P', labelDegrees: 90 },
      { x: 92, y: 0, name: 'Q', labelDegrees: 90 },
    ],
    rightAngles: crossings.map((vertex) => ({ vertex, startDegrees: 0 })),
    description: [
      'line PQ and other lines. A line crosses it on a slant',
      ...crossings.map(() => 'Another crosses it at a square corner'),
      ...parallelCenters.map(() => 'Another stays the same distance from it'),
      'Another gets closer to it at the right',
    ].join('. '),
  });
}

export function createLineCountQuestion(random) {
  const { relation, counts } = random.pickInRotation(LINE_COUNT_CASES);
  const answer = counts[relation];
  const isParallel = relation === 'parallel';
  return createNumericQuestion({
    prompt: `How many of the other lines are **${relation}** to line PQ?`,
    picture: drawLineSet(counts),
    answer,
    distractors: [
      {
        response: isParallel ? counts.perpendicular : counts.parallel,
        misconceptionId: 'parallel-perpendicular-swap',
      },
      { response: answer + 1, misconceptionId: 'line-relation-by-visible-intersection' },
    ],
    clue: 'Check each line against line PQ. Will they ever meet? What kind of corner would they make?',
    steps: [
      DEFINITIONS[relation],
      isParallel
        ? 'Lines that cross PQ do not count. Neither does the line below PQ, because its gap shrinks.'
        : 'The two slanted lines make no square corner with PQ. A line parallel to PQ never meets it.',
      `That leaves ${formatCount(answer, 'line')} ${relation} to line PQ.`,
    ],
  });
}
