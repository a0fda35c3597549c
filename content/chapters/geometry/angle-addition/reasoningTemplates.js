import {
  addArticle,
  createChoiceQuestion,
  createTapFigureQuestion,
  formatYesNoChoice,
  getTapResponses,
  pickChild,
} from '../../../authoring/index.js';
import { drawAngleDiagramPanels } from '../../../figures/angleDiagram/index.js';
import { BENCHMARKS, createMeasuredPart } from '../shared/degrees.js';
import { drawMissingPart } from './angleParts.js';

const WHOLE_ANGLES = [
  {
    ...BENCHMARKS.right,
    confusedDegrees: BENCHMARKS.straight.degrees,
    appearance: 'a square corner',
  },
  {
    ...BENCHMARKS.straight,
    confusedDegrees: BENCHMARKS.right.degrees,
    appearance: 'a straight line',
  },
];

export function createMatchingEquationQuestion(random) {
  const { degrees, confusedDegrees, appearance } = random.pickInRotation(WHOLE_ANGLES);
  const knownDegrees = random.drawInteger(26, 66);
  const answer = `${knownDegrees} + n = ${degrees}`;
  return createChoiceQuestion({
    prompt: 'The missing angle is n degrees. Which equation matches the picture?',
    picture: drawMissingPart({
      totalDegrees: degrees,
      knownMeasures: [knownDegrees],
      unknownLabel: 'n',
    }),
    answer,
    distractors: [
      {
        response: `${knownDegrees} + n = ${confusedDegrees}`,
        misconceptionId: 'benchmark-angle-substituted',
      },
      {
        response: `${knownDegrees} + ${degrees} = n`,
        misconceptionId: 'keyword-operation-inverted',
      },
    ],
    wrongChoices: [`${knownDegrees} + ${confusedDegrees} = n`],
    clue: 'Look at the two outside rays. What whole angle do they make?',
    steps: [
      `The outside rays make ${appearance}, so the whole is ${degrees}°.`,
      `The two parts add up to the whole: ${answer}.`,
    ],
  });
}

export function createCompletingAngleQuestion(random) {
  const { name, degrees, confusedDegrees } = random.pickInRotation(WHOLE_ANGLES);
  const knownDegrees = random.pickInRotation([35, 50, 40, 55]);
  const missingDegrees = degrees - knownDegrees;
  const candidates = random.shuffleItems([
    { degrees: missingDegrees },
    { degrees: confusedDegrees - knownDegrees, misconceptionId: 'benchmark-angle-substituted' },
    { degrees: knownDegrees },
    { degrees: random.pickItem([105, 110, 115]) },
  ]);
  const responses = getTapResponses(
    candidates,
    (candidate) => knownDegrees + candidate.degrees === degrees,
  );
  return createTapFigureQuestion({
    prompt: `Tap the angle that fits beside ${addArticle(knownDegrees)}° angle to make a **${name}**.`,
    figure: drawAngleDiagramPanels(
      candidates.map((candidate) => ({
        parts: [createMeasuredPart(candidate.degrees)],
        rayLength: candidate.degrees < 90 ? 92 : 60,
      })),
    ),
    ...responses,
    clue: `Count up from ${knownDegrees} to the number of degrees in a ${name}.`,
    steps: [
      `A ${name} is ${degrees}°, and ${degrees} − ${knownDegrees} = ${missingDegrees}.`,
      `Angle ${responses.answer} measures ${missingDegrees}°, so it fits.`,
    ],
  });
}

export function createCheckWorkQuestion(random) {
  const child = pickChild(random);
  const { degrees, confusedDegrees, appearance } = random.pickInRotation(WHOLE_ANGLES);
  const usedDegrees = random.pickInRotation([confusedDegrees, 100, degrees, 360]);
  const knownDegrees = random.drawInteger(26, 66);
  const isWorkCorrect = usedDegrees === degrees;
  const formatChoice = (total) =>
    formatYesNoChoice(total === usedDegrees, `The whole angle is ${total}°.`);
  return createChoiceQuestion({
    prompt: `To find the missing angle, ${child.name} writes “${usedDegrees} − ${knownDegrees} = ${usedDegrees - knownDegrees}.” Does ${child.possessive} work fit the picture?`,
    picture: drawMissingPart({ totalDegrees: degrees, knownMeasures: [knownDegrees] }),
    answer: formatChoice(degrees),
    distractors: [
      {
        response: formatChoice(isWorkCorrect ? confusedDegrees : usedDegrees),
        misconceptionId: 'benchmark-angle-substituted',
      },
      {
        response: `No. It should be ${degrees} + ${knownDegrees}.`,
        misconceptionId: 'keyword-operation-inverted',
      },
    ],
    wrongChoices: [confusedDegrees, BENCHMARKS.full.degrees].map(formatChoice),
    clue: `${child.name} used ${usedDegrees}° as the whole. Check that against the two outside rays.`,
    steps: [
      `The outside rays make ${appearance}.`,
      `The missing angle is ${degrees} − ${knownDegrees} = ${degrees - knownDegrees} degrees.`,
      formatChoice(degrees),
    ],
  });
}
