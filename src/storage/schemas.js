// The shapes of stored data. docs/storage.md describes each field.
import { z } from 'zod/v3';
import { AVATAR_IDS } from '../domain/players.js';
import { MAX_POWER_UP_COUNT, POWER_UP_TYPES } from '../domain/powerUps.js';
import { QUIZ_QUESTION_COUNT } from '../domain/quizStars.js';
import { MAX_REVIEW_STAGE } from '../domain/reviewSchedule.js';
import { FONT_SCALES, MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../domain/settings.js';

/** Ids become parts of storage keys, so they exclude the key separator. */
export const idSchema = z.string().regex(/^[a-zA-Z0-9-]{1,64}$/);
// `datetime()` would compile this same pattern again for every value.
const TIMESTAMP_PATTERN = z.datetimeRegex({});
export const timestampSchema = z.string().regex(TIMESTAMP_PATTERN, 'Invalid datetime');

const countSchema = z.number().int().nonnegative().safe();
const scoreSchema = countSchema.max(QUIZ_QUESTION_COUNT);
const powerUpCountSchema = countSchema.max(MAX_POWER_UP_COUNT);
const powerUpUsedSchema = z.enum(['none', ...POWER_UP_TYPES]);
const quizModeSchema = z.enum(['practice', 'diagnostic', 'review']);

export const attemptSchema = z.object({
  id: idSchema,
  questionId: z.string(),
  quizId: idSchema,
  quizMode: quizModeSchema,
  answeredAt: timestampSchema,
  sequenceNumber: countSchema,
  correct: z.boolean(),
  clued: z.boolean(),
  powerUpUsed: powerUpUsedSchema,
  calculatorUsed: z.boolean(),
  response: z.string().nullable(),
  misconceptionId: idSchema.nullable(),
  firstResponse: z.string().optional(),
});

const quizRecordSchema = z.object({
  id: idSchema,
  mode: quizModeSchema,
  finishedAt: timestampSchema,
  sequenceNumber: countSchema,
  score: scoreSchema,
  questionCount: scoreSchema,
});

export const chapterHistorySchema = z.object({
  attempts: z.array(attemptSchema),
  quizRecords: z.array(quizRecordSchema),
});

const quizSchema = z.object({
  id: idSchema,
  mode: quizModeSchema,
  chapterId: idSchema.nullable(),
  themeId: idSchema.nullable(),
  assignmentId: idSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  queuedQuestionIds: z.array(z.string()),
  attempts: z.array(attemptSchema),
  awards: z.array(
    z.object({ reason: z.enum(['streak', 'threeStars']), type: z.enum(POWER_UP_TYPES).nullable() }),
  ),
  current: z.object({
    questionId: z.string(),
    phase: z.enum(['answering', 'offeringSecondChance', 'answered']),
    clued: z.boolean(),
    calculatorUsed: z.boolean(),
    powerUpUsed: powerUpUsedSchema,
    choiceOrder: z.array(countSchema),
    removedChoices: z.array(z.string()),
  }),
});

const isTimestamp = (value) => typeof value === 'string' && TIMESTAMP_PATTERN.test(value);
const isCount = (value, max = Number.MAX_SAFE_INTEGER) =>
  Number.isInteger(value) && value >= 0 && value <= max;
const isReviewSchedule = (schedule) =>
  isCount(schedule?.stage, MAX_REVIEW_STAGE) && isTimestamp(schedule.startedAt);

// A predicate, because launch validates 1,740 summaries for a class and `z.object` is too slow.
const chapterSummarySchema = z.custom(
  (summary) =>
    typeof summary?.mastery === 'number' &&
    summary.mastery >= 0 &&
    summary.mastery <= 1 &&
    isCount(summary.quizCount) &&
    isCount(summary.bestScore, QUIZ_QUESTION_COUNT) &&
    isCount(summary.triedCount) &&
    isCount(summary.correctCount) &&
    isTimestamp(summary.lastPlayed) &&
    isCount(summary.sequenceNumber) &&
    (summary.reviewSchedule === null || isReviewSchedule(summary.reviewSchedule)),
);

const needSchema = z.object({
  misconceptionId: idSchema,
  status: z.enum(['active', 'resolved']),
  updatedAt: timestampSchema,
  sequenceNumber: countSchema,
  matchCount: countSchema,
  attemptCount: countSchema,
  examples: z
    .array(z.object({ attemptId: idSchema, questionId: z.string(), response: z.string() }))
    .min(1),
});

const assignmentSchema = z.object({
  id: idSchema,
  chapterId: idSchema,
  misconceptionId: idSchema.nullable(),
  createdAt: timestampSchema,
  quizScores: z.array(z.object({ id: idSchema, score: scoreSchema })),
  isCancelled: z.boolean(),
});

const diagnosticResultSchema = z.object({
  id: idSchema,
  themeId: idSchema,
  finishedAt: timestampSchema,
  sequenceNumber: countSchema,
  knownChapterIds: z.array(idSchema),
  startChapterId: idSchema,
});

const profileSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  avatarId: z.enum(AVATAR_IDS),
  createdAt: timestampSchema,
});

export const playerSchema = profileSchema.extend({
  autoReadOn: z.boolean(),
  powerUps: z.object({
    fiftyFifty: powerUpCountSchema,
    secondChance: powerUpCountSchema,
    skip: powerUpCountSchema,
  }),
  lastChapterId: idSchema.nullable(),
  lastSequenceNumber: countSchema,
  chapterSummaries: z.record(chapterSummarySchema),
  needs: z.array(needSchema),
  assignments: z.array(assignmentSchema),
  diagnosticResults: z.array(diagnosticResultSchema),
  quiz: quizSchema.nullable(),
  previousQuiz: quizSchema.nullable(),
  aliasIds: z.array(idSchema).optional(),
  needsBeforeMerge: z
    .object({ sequenceNumber: countSchema, needs: z.array(needSchema) })
    .optional(),
});

export const playerIndexSchema = z.object({
  profiles: z.array(profileSchema),
  discardedPlayerIds: z.array(idSchema),
  stalePlayerIds: z.array(idSchema),
});

export const settingsSchema = z.object({
  fontScale: z.number().refine((fontScale) => Object.values(FONT_SCALES).includes(fontScale)),
  speechOn: z.boolean(),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  soundOn: z.boolean(),
});

export const entitlementsSchema = z.array(
  z.object({ productId: z.string(), active: z.boolean(), verifiedAt: timestampSchema }),
);
