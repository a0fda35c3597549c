export const MAX_ASSIGNMENT_COUNT = 3;
export const ASSIGNMENT_PASSING_SCORE = 8;
const MAX_QUIZZES_BELOW_PASSING = 2;

/** @returns {'cancelled' | 'done' | 'needsAdult' | 'open'} */
export function getAssignmentStatus({ isCancelled, quizScores }) {
  if (isCancelled) return 'cancelled';
  if (quizScores.some(({ score }) => score >= ASSIGNMENT_PASSING_SCORE)) return 'done';
  return quizScores.length >= MAX_QUIZZES_BELOW_PASSING ? 'needsAdult' : 'open';
}

function isUnfinished(assignment) {
  return ['open', 'needsAdult'].includes(getAssignmentStatus(assignment));
}

/** A target is a need or, with a null `misconceptionId`, a chapter. */
function isSameTarget(first, second) {
  return (
    first.misconceptionId === second.misconceptionId &&
    (first.misconceptionId !== null || first.chapterId === second.chapterId)
  );
}

/**
 * Lists the assignments that count toward the limit, oldest first. A target that was assigned on
 * two devices and then merged is listed, scored and cancelled as one.
 */
export function getUnfinishedAssignments(player) {
  const assignments = player.assignments.filter(isUnfinished);
  return assignments.filter(
    (assignment) => assignment === assignments.find((other) => isSameTarget(other, assignment)),
  );
}

/** @returns {'alreadyAssigned' | 'limitReached' | null} */
export function getAssignmentObstacle(player, target) {
  const assignments = getUnfinishedAssignments(player);
  if (assignments.some((assignment) => isSameTarget(assignment, target))) return 'alreadyAssigned';
  return assignments.length >= MAX_ASSIGNMENT_COUNT ? 'limitReached' : null;
}

/** Returns `player` unchanged when `getAssignmentObstacle` finds an obstacle. */
export function addAssignment(player, { id, chapterId, misconceptionId, createdAt }) {
  if (getAssignmentObstacle(player, { chapterId, misconceptionId })) return player;
  const assignment = {
    id,
    chapterId,
    misconceptionId,
    createdAt,
    quizScores: [],
    isCancelled: false,
  };
  return { ...player, assignments: [...player.assignments, assignment] };
}

function updateAssignments(player, targets, getChanges) {
  const assignments = player.assignments.map((assignment) => {
    const isAffected =
      isUnfinished(assignment) && targets.some((target) => isSameTarget(assignment, target));
    return isAffected ? { ...assignment, ...getChanges(assignment) } : assignment;
  });
  return { ...player, assignments };
}

/** The record stays, so that importing an older backup does not bring the assignment back. */
export function cancelAssignment(player, assignmentId) {
  const targets = player.assignments.filter(({ id }) => id === assignmentId);
  return updateAssignments(player, targets, () => ({ isCancelled: true }));
}

/** A quiz counts for the assignment that it was drawn for, and for one of its whole chapter. */
export function recordAssignmentScore(player, quiz, score) {
  const targets = [
    ...player.assignments.filter(({ id }) => id === quiz.assignmentId),
    { chapterId: quiz.chapterId, misconceptionId: null },
  ];
  return updateAssignments(player, targets, ({ quizScores }) => ({
    quizScores: [...quizScores, { id: quiz.id, score }],
  }));
}

export function hasCompletedAssignment(player, quizId) {
  return player.assignments
    .flatMap((assignment) => assignment.quizScores)
    .some(({ id, score }) => id === quizId && score >= ASSIGNMENT_PASSING_SCORE);
}
