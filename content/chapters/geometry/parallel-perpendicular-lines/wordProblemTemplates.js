import {
  createChoiceQuestion,
  createTapFigureQuestion,
  pickChild,
} from '../../../authoring/index.js';
import { drawStreetMap } from '../../../figures/lineDiagram/index.js';
import { classifyLinePair } from '../../../geometry/angles.js';
import { rotatePoint } from '../../../geometry/points.js';
import { DEFINITIONS, findMisconceptionId, LINE_PAIRS, RELATIONS } from './linePairs.js';

const MAIN_STREET = { name: 'Main', sign: { x: -95, y: -5 }, degrees: 0 };
const OTHER_STREETS = [
  { sign: { x: 20, y: -62 }, degrees: 0, isTouching: false },
  { sign: { x: 75, y: 60 }, degrees: 13, isTouching: false },
  { sign: { x: -45, y: -100 }, degrees: 90, isTouching: true },
  { sign: { x: 22, y: 34 }, degrees: 55, isTouching: true },
];
const STREET_NAMES = ['Oak', 'Elm', 'Pine', 'Lake', 'Hill', 'Park', 'Mill'];

const EVERYDAY_PAIRS = [
  {
    parallel: 'The two rails of a straight track',
    perpendicular: 'The top and side edges of a door',
    crossing: 'The two sides of the letter V',
    converging: 'The slanted sides of a lampshade',
  },
  {
    parallel: 'The top and bottom edges of a page',
    perpendicular: 'The two bars of a plus sign',
    crossing: 'The hands of a clock at 1:00',
    converging: 'The slanted sides of a paper cup',
  },
  {
    parallel: 'The two bars of an equal sign',
    perpendicular: 'The two bars of a capital T',
    crossing: 'The hands of a clock at 5:00',
    converging: 'Two posts that lean toward each other',
  },
  {
    parallel: 'Two rungs of a straight ladder',
    perpendicular: 'The hands of a clock at 3:00',
    crossing: 'The straight edges of a thin pizza slice',
    converging: 'The slanted sides of a traffic cone',
  },
];

export function createStreetMapQuestion(random) {
  const targetRelation = random.pickInRotation(RELATIONS);
  const rotationDegrees = random.pickInRotation([0, 30, 120, 180]);
  const destination = random.pickInRotation(['library', 'pool', 'bakery', 'school']);
  const names = random.pickItems(STREET_NAMES, OTHER_STREETS.length);
  const streets = OTHER_STREETS.map((street, index) => ({
    ...street,
    name: names[index],
    relation: classifyLinePair(MAIN_STREET.degrees, street.degrees),
    isTarget: true,
  }));
  const answer = streets.find(({ relation }) => relation === targetRelation).name;
  const rotateStreet = (street) => ({
    ...street,
    sign: rotatePoint(street.sign, rotationDegrees),
    degrees: street.degrees + rotationDegrees,
  });
  return createTapFigureQuestion({
    prompt: `The ${destination} is on a street that is **${targetRelation}** to Main Street. Tap the sign for that street.`,
    figure: drawStreetMap([MAIN_STREET, ...streets].map(rotateStreet)),
    answer,
    distractors: streets
      .map((street) => ({
        response: street.name,
        misconceptionId: findMisconceptionId(street, targetRelation),
      }))
      .filter(({ misconceptionId }) => misconceptionId),
    clue: 'Trace Main Street with your finger. Check the gap or the corner it makes with each street.',
    steps: [
      DEFINITIONS[targetRelation],
      `Main Street and ${answer} Street ${LINE_PAIRS[targetRelation].appearance}.`,
      `The ${destination} is on ${answer} Street.`,
    ],
  });
}

export function createEverydayPairQuestion(random) {
  const relation = random.pickInRotation(RELATIONS);
  const examples = random.pickInRotation(EVERYDAY_PAIRS);
  const isParallel = relation === 'parallel';
  return createChoiceQuestion({
    prompt: `${pickChild(random).name} is hunting for **${relation}** line segments. Which of these is an example?`,
    answer: examples[relation],
    distractors: [
      {
        response: isParallel ? examples.perpendicular : examples.parallel,
        misconceptionId: 'parallel-perpendicular-swap',
      },
      {
        response: isParallel ? examples.converging : examples.crossing,
        misconceptionId: 'line-relation-by-visible-intersection',
      },
    ],
    wrongChoices: Object.values(examples),
    clue: 'Sketch each pair, or show it with your arms. Do they meet, and at what kind of corner?',
    steps: [DEFINITIONS[relation], `${examples[relation]} do that, so they are ${relation}.`],
  });
}
