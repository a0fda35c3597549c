import { z } from 'zod/v3';
import { CHOICE_COUNT } from '../authoring/questions.js';
import { standards } from '../curriculum/standards.js';
import { FIGURE_WIDTH, MIN_REGION_SIZE } from '../figures/parts/figure.js';

export const FIGURE_TYPES = [
  'angleDiagram',
  'areaModel',
  'barGraph',
  'clock',
  'columnArithmetic',
  'dataTable',
  'decimalGrid',
  'dotArray',
  'fractionBar',
  'fractionCircle',
  'lineDiagram',
  'linePlot',
  'measurementScale',
  'numberGrid',
  'numberLine',
  'patternSequence',
  'pictureGraph',
  'placeValueChart',
  'polygon',
  'protractor',
  'rectangleGrid',
  'tapeDiagram',
];

const textSchema = z.string().min(1);
const countSchema = z.number().int().positive();
const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');
const pictureIdSchema = z.string().regex(/^[a-z0-9_]+$/, 'Expected a snake_case id');

const regionSchema = z.strictObject({
  id: textSchema,
  label: textSchema,
  x: z.number(),
  y: z.number(),
  width: z.number().min(MIN_REGION_SIZE),
  height: z.number().min(MIN_REGION_SIZE),
});

const figureSchema = z.strictObject({
  // A non-finite coordinate throws a native exception in react-native-svg on Android.
  svg: textSchema.refine(
    (svg) => !/NaN|Infinity|undefined/.test(svg),
    'Expected no NaN, Infinity or undefined',
  ),
  width: z.literal(FIGURE_WIDTH),
  height: countSchema,
  altText: textSchema,
  regions: z.array(regionSchema).min(2),
});

const baseQuestionSchema = z.strictObject({
  id: textSchema,
  chapterId: idSchema,
  questionTemplateId: idSchema,
  difficulty: z.number().int().min(1).max(3),
  prompt: textSchema,
  spokenPrompt: textSchema.nullable(),
  imageId: pictureIdSchema.nullable(),
  figure: z.null(),
  choices: z.null(),
  answer: textSchema,
  answerForm: z.literal('any'),
  tolerance: z.null(),
  unit: z.null(),
  misconceptionResponses: z.array(
    z.strictObject({ response: textSchema, misconceptionId: idSchema }),
  ),
  clue: textSchema,
  explanation: textSchema,
  explanationImageId: pictureIdSchema.nullable(),
});

/** The schema of each question `kind`. */
export const QUESTION_SCHEMAS = {
  choice: baseQuestionSchema.extend({
    kind: z.literal('choice'),
    choices: z.array(textSchema).length(CHOICE_COUNT),
  }),
  numeric: baseQuestionSchema.extend({
    kind: z.literal('numeric'),
    answer: z.string().regex(/^\d+(\.\d+)?$/, 'Expected a plain number such as 1250 or 0.5'),
    tolerance: z.number().nonnegative().nullable(),
    unit: textSchema.nullable(),
  }),
  fraction: baseQuestionSchema.extend({
    kind: z.literal('fraction'),
    answer: z.string().regex(/^(\d+|(\d+ )?\d+\/[1-9]\d*)$/, 'Expected the form 3/4, 1 1/2 or 2'),
    answerForm: z.enum(['any', 'simplest', 'mixed', 'improper']),
    unit: textSchema.nullable(),
  }),
  tapFigure: baseQuestionSchema.extend({ kind: z.literal('tapFigure'), figure: figureSchema }),
};

function hasSelectableResponses({ choices, figure, answer, misconceptionResponses }) {
  const options = choices ?? figure?.regions.map((region) => region.id);
  const responses = [answer, ...misconceptionResponses.map(({ response }) => response)];
  return !options || responses.every((response) => options.includes(response));
}

export const questionSchema = z
  .discriminatedUnion('kind', Object.values(QUESTION_SCHEMAS))
  .refine(
    hasSelectableResponses,
    'Expected the answer and each distractor to be a choice or a region id',
  );

const lessonBlockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('text'), body: textSchema, imageId: z.null() }),
  z.strictObject({ type: z.literal('figure'), body: z.string(), imageId: pictureIdSchema }),
  z.strictObject({
    type: z.literal('example'),
    body: textSchema,
    imageId: pictureIdSchema.nullable(),
  }),
]);

const baseChapterSchema = z.strictObject({
  id: idSchema,
  themeId: idSchema,
  order: countSchema,
  title: textSchema,
  standardCode: z.enum(standards.map((standard) => standard.code)),
  free: z.boolean(),
});

export const chapterSchema = baseChapterSchema.extend({
  lessonBlocks: z.array(lessonBlockSchema),
  summary: textSchema,
  questions: z.array(questionSchema),
});

export const catalogSchema = z.strictObject({
  themes: z.array(z.strictObject({ id: idSchema, title: textSchema, order: countSchema })),
  chapters: z.array(
    baseChapterSchema.extend({
      prerequisiteIds: z.array(idSchema),
      misconceptionIds: z.array(idSchema),
      questionCount: countSchema,
    }),
  ),
});

// Not strict, because a picture also has its `svg` until the build has rasterized it.
export const pictureSchema = z.object({
  id: pictureIdSchema,
  type: z.enum([...FIGURE_TYPES, 'illustration']),
  width: countSchema,
  height: countSchema,
  altText: textSchema,
});

export const misconceptionSchema = z.strictObject({
  id: idSchema,
  chapterId: idSchema,
  title: textSchema,
  description: textSchema,
  remediationActivity: textSchema,
  studentFeedback: textSchema,
});

/** Returns a message, with the path of the field, for each way in which `value` violates `schema`. */
export function findSchemaFaults(schema, value) {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map((issue) => `${issue.path.join('.') || 'value'}: ${issue.message}`);
}
