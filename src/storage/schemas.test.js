import { buildPlayer } from '../../test/support/progressBuilders.js';
import { playerSchema } from './schemas.js';

const TIMESTAMP = '2027-01-11T12:00:00.000Z';
const SUMMARY = {
  mastery: 1,
  quizCount: 0,
  bestScore: 10,
  triedCount: 40,
  correctCount: 40,
  lastPlayed: TIMESTAMP,
  sequenceNumber: Date.parse(TIMESTAMP),
  reviewSchedule: { stage: 3, startedAt: TIMESTAMP },
};

function isSummaryAccepted(summary) {
  return playerSchema.safeParse(buildPlayer({ chapterSummaries: { 'place-value': summary } }))
    .success;
}

describe('a chapter summary', () => {
  it('is accepted with its values at their limits', () => {
    expect(isSummaryAccepted(SUMMARY)).toBe(true);
  });

  it('is accepted with a null review schedule', () => {
    expect(isSummaryAccepted({ ...SUMMARY, reviewSchedule: null })).toBe(true);
  });

  it('is rejected when it is null', () => {
    expect(isSummaryAccepted(null)).toBe(false);
  });

  it.each(Object.keys(SUMMARY))('is rejected without %s', (field) => {
    expect(isSummaryAccepted({ ...SUMMARY, [field]: undefined })).toBe(false);
  });

  it.each([
    { field: 'mastery', value: -0.1 },
    { field: 'mastery', value: 1.1 },
    { field: 'mastery', value: '1' },
    { field: 'quizCount', value: -1 },
    { field: 'triedCount', value: 1.5 },
    { field: 'bestScore', value: 11 },
    { field: 'sequenceNumber', value: 2 ** 53 },
    { field: 'lastPlayed', value: '2027-02-30T12:00:00.000Z' },
    { field: 'lastPlayed', value: [TIMESTAMP] },
    { field: 'reviewSchedule', value: { stage: 4, startedAt: TIMESTAMP } },
    { field: 'reviewSchedule', value: { stage: 0, startedAt: 'today' } },
  ])('is rejected when $field is $value', ({ field, value }) => {
    expect(isSummaryAccepted({ ...SUMMARY, [field]: value })).toBe(false);
  });
});
