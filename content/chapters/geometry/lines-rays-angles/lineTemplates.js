import {
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatCount,
  getTapResponses,
  pickChild,
} from '../../../authoring/index.js';
import { drawLineDiagram, drawLineDiagramPanels } from '../../../figures/lineDiagram/index.js';
import {
  createNamedStraightDiagram,
  createStraightDiagram,
  POINT_DIAGRAM,
  STRAIGHT_FIGURES,
  STRAIGHT_KINDS,
} from './straightFigures.js';

const MODELS = [
  {
    kind: 'ray',
    story: 'A laser beam starts at the top of a tower and goes on forever into space.',
    subject: 'the beam',
    evidence: 'The beam has a starting point, but it never stops.',
  },
  {
    kind: 'segment',
    story: 'A tightrope is pulled straight from one pole to another.',
    subject: 'the rope',
    evidence: 'The rope stops at a pole at each end.',
  },
  {
    kind: 'line',
    story: 'In a story, a straight magic road goes on forever in both directions.',
    subject: 'the road',
    evidence: 'The road never stops in either direction.',
  },
  {
    kind: 'segment',
    story: 'A straight chalk mark runs from home plate and stops at first base.',
    subject: 'the mark',
    evidence: 'The mark has one end at home plate and one at first base.',
  },
];

export function createFigureKindQuestion(random) {
  const targetKind = random.pickInRotation(STRAIGHT_KINDS);
  const { noun, definition, ends } = STRAIGHT_FIGURES[targetKind];
  const directions = random.pickItems([0, 25, 60, 140, 180, 205, 320], STRAIGHT_KINDS.length);
  const diagrams = random.shuffleItems([
    POINT_DIAGRAM,
    ...STRAIGHT_KINDS.map((kind, index) => ({
      ...createStraightDiagram(kind, directions[index]),
      kind,
      misconceptionId: 'line-ray-segment-swap',
    })),
  ]);
  const responses = getTapResponses(diagrams, ({ kind }) => kind === targetKind);
  return createTapFigureQuestion({
    prompt: `Tap the **${noun}**.`,
    figure: drawLineDiagramPanels(diagrams, 'Figure'),
    ...responses,
    clue: `A dot at an end means “stop.” An arrow means “keep going.” Where does a ${noun} stop, if at all?`,
    steps: [definition, `Figure ${responses.answer} has ${ends}, so it is the ${noun}.`],
  });
}

export function createFigureNameQuestion(random) {
  const kind = random.pickInRotation(['ray', 'segment', 'ray', 'line']);
  const { definition, ends, noun, swappedKind } = STRAIGHT_FIGURES[kind];
  const names = random.pickItems([...'CGHJLNRW'], 2);
  const formatName = (namedKind) =>
    `${capitalizeText(STRAIGHT_FIGURES[namedKind].noun)} ${names.join('')}`;
  const reversedRayName = `Ray ${names[1]}${names[0]}`;
  return createChoiceQuestion({
    prompt: 'What is the name of this whole figure?',
    picture: drawLineDiagram(
      createNamedStraightDiagram(kind, random.pickInRotation([10, 350, 190, 8]), names),
    ),
    answer: formatName(kind),
    distractors: [
      { response: formatName(swappedKind), misconceptionId: 'line-ray-segment-swap' },
      kind === 'ray' && { response: reversedRayName, misconceptionId: 'line-ray-segment-swap' },
    ],
    wrongChoices: [...STRAIGHT_KINDS.map(formatName), reversedRayName],
    clue: `Does the figure stop at ${names[0]} or keep going? What about at ${names[1]}?`,
    steps: [
      `The figure has ${ends}.`,
      definition,
      kind === 'ray' && `The endpoint is ${names[0]}, so ${names[0]} comes first in the name.`,
      `This is ${noun} ${names.join('')}.`,
    ],
  });
}

function explainEndpointCount({ noun, endpointCount }, figureCount) {
  if (endpointCount === 0) return `A ${noun} has no endpoints, so the ${noun}s add 0.`;
  return `Each ${noun} has ${formatCount(endpointCount, 'endpoint')}: ${figureCount} × ${endpointCount} = ${figureCount * endpointCount}.`;
}

export function createEndpointCountQuestion(random) {
  const omittedKind = random.pickInRotation(STRAIGHT_KINDS);
  const [first, second] = random
    .shuffleItems(STRAIGHT_KINDS.filter((kind) => kind !== omittedKind))
    .map((kind) => STRAIGHT_FIGURES[kind]);
  const [firstCount, secondCount] = random.pickItems([2, 3, 4, 5], 2);
  const answer = firstCount * first.endpointCount + secondCount * second.endpointCount;
  const swappedTotal = firstCount * second.endpointCount + secondCount * first.endpointCount;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} draws ${formatCount(firstCount, first.noun)} and ${formatCount(secondCount, second.noun)}, each on its own card. How many endpoints are there in all?`,
    answer,
    distractors: [{ response: swappedTotal, misconceptionId: 'line-ray-segment-swap' }],
    clue: `Sketch a ${first.noun} and a ${second.noun}. Count the places where each stops.`,
    steps: [
      explainEndpointCount(first, firstCount),
      explainEndpointCount(second, secondCount),
      `There are ${answer} endpoints in all.`,
    ],
  });
}

export function createEverydayModelQuestion(random) {
  const { kind, story, subject, evidence } = random.pickInRotation(MODELS);
  const { noun, definition, swappedKind } = STRAIGHT_FIGURES[kind];
  const formatChoice = (choiceKind) => `A ${STRAIGHT_FIGURES[choiceKind].noun}`;
  return createChoiceQuestion({
    prompt: `${story} Which figure is most like ${subject}?`,
    answer: formatChoice(kind),
    distractors: [
      { response: formatChoice(swappedKind), misconceptionId: 'line-ray-segment-swap' },
    ],
    wrongChoices: [...STRAIGHT_KINDS.map(formatChoice), 'An angle'],
    clue: `Picture ${subject}. How many ends does it have?`,
    steps: [evidence, definition, `${capitalizeText(subject)} is most like a ${noun}.`],
  });
}
