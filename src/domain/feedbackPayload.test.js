import * as fc from 'fast-check';
import { buildPayload } from '../../test/support/feedbackBuilders.js';
import { getAllQuestions } from '../../test/support/progressBuilders.js';
import { feedbackPayloadSchema, getMessageError } from './feedbackPayload.js';

const TOO_SHORT = 'Write at least 10 characters';
const TOO_LONG = 'Use 1,000 characters or fewer';

const isValidPayload = (overrides) =>
  feedbackPayloadSchema.safeParse(buildPayload(overrides)).success;

describe('getMessageError', () => {
  it.each([
    { name: '9 letters', message: 'a'.repeat(9), expectedError: TOO_SHORT },
    { name: '10 letters', message: 'a'.repeat(10), expectedError: null },
    { name: '1,000 letters', message: 'a'.repeat(1000), expectedError: null },
    { name: '1,001 letters', message: 'a'.repeat(1001), expectedError: TOO_LONG },
    { name: '9 emoji', message: '🍀'.repeat(9), expectedError: TOO_SHORT },
    { name: '1,000 emoji', message: '🍀'.repeat(1000), expectedError: null },
    { name: '9 padded letters', message: ` ${'a'.repeat(9)}\n`, expectedError: TOO_SHORT },
    { name: '1,000 padded letters', message: ` ${'a'.repeat(1000)}\n`, expectedError: null },
  ])('returns $expectedError for $name', ({ message, expectedError }) => {
    expect(getMessageError(message)).toBe(expectedError);
  });
});

describe('feedbackPayloadSchema', () => {
  it('accepts a reference to each question of the bank', () => {
    const rejectedQuestions = getAllQuestions().filter(
      ({ id, chapterId }) => !isValidPayload({ chapterId, questionId: id }),
    );
    expect(rejectedQuestions).toEqual([]);
  });

  it('accepts any time that a device clock can report', () => {
    const property = fc.property(fc.date({ noInvalidDate: true }), (date) =>
      isValidPayload({ createdAt: date.toISOString() }),
    );
    fc.assert(property, { seed: 1 });
  });

  it('accepts a timestamp with a UTC offset', () => {
    expect(isValidPayload({ createdAt: '2027-01-11T07:00:00-05:00' })).toBe(true);
  });

  it.each(['id', 'category', 'chapterId', 'questionId', 'appVersion', 'createdAt'])(
    'rejects a NUL character, which PostgreSQL cannot store, in %s',
    (field) => {
      expect(isValidPayload({ [field]: `${buildPayload()[field]}\0` })).toBe(false);
    },
  );
});
