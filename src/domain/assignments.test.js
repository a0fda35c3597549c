import { buildAssignment, MISCONCEPTION_ID } from '../../test/support/domainBuilders.js';
import { buildPlayer } from '../../test/support/progressBuilders.js';
import {
  addAssignment,
  cancelAssignment,
  getAssignmentObstacle,
  getAssignmentStatus,
  getUnfinishedAssignments,
  recordAssignmentScore,
} from './assignments.js';

it.each([
  { scores: [], expected: 'open' },
  { scores: [7], expected: 'open' },
  { scores: [8], expected: 'done' },
  { scores: [7, 7], expected: 'needsAdult' },
  { scores: [7, 7, 9], expected: 'done' },
])('is $expected after the scores $scores', ({ scores, expected }) => {
  expect(getAssignmentStatus(buildAssignment({ scores }))).toBe(expected);
});

describe('with three unfinished assignments', () => {
  const player = ['first', 'second', 'third']
    .map((id) => buildAssignment({ id, chapterId: id }))
    .reduce(addAssignment, { assignments: [] });
  const fourthAssignment = buildAssignment({ chapterId: 'fourth' });

  it('adds no fourth', () => {
    expect(addAssignment(player, fourthAssignment).assignments).toHaveLength(3);
  });

  it('allows another after one is cancelled', () => {
    expect(getAssignmentObstacle(cancelAssignment(player, 'second'), fourthAssignment)).toBeNull();
  });

  it('allows another after one is done', () => {
    const scoredPlayer = recordAssignmentScore(player, { id: 'quiz', assignmentId: 'second' }, 8);

    expect(getAssignmentObstacle(scoredPlayer, fourthAssignment)).toBeNull();
  });
});

it.each([
  {
    name: 'the same need in another chapter',
    target: { chapterId: 'second', misconceptionId: MISCONCEPTION_ID },
    expected: 'alreadyAssigned',
  },
  {
    name: 'its whole chapter',
    target: { chapterId: 'first', misconceptionId: null },
    expected: null,
  },
])('with a need assigned, the obstacle to $name is $expected', ({ target, expected }) => {
  const player = { assignments: [buildAssignment({ misconceptionId: MISCONCEPTION_ID })] };

  expect(getAssignmentObstacle(player, target)).toBe(expected);
});

it('counts a quiz that began before its chapter was assigned', () => {
  const player = buildPlayer({ assignments: [buildAssignment({ chapterId: 'place-value' })] });
  const quiz = { id: 'quiz', chapterId: 'place-value', assignmentId: null };

  expect(getUnfinishedAssignments(recordAssignmentScore(player, quiz, 9))).toEqual([]);
});

describe('one chapter assigned on two devices', () => {
  const player = buildPlayer({
    assignments: ['first', 'second'].map((id) => buildAssignment({ id })),
  });

  it('is listed once', () => {
    expect(getUnfinishedAssignments(player)).toHaveLength(1);
  });

  it('is cancelled as one', () => {
    expect(getUnfinishedAssignments(cancelAssignment(player, 'first'))).toEqual([]);
  });
});
