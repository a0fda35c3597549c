export const MAX_ASSIGNMENT_COUNT = 3;
export const ASSIGNMENT_PASSING_SCORE = 8;
const MAX_QUIZZES_BELOW_PASSING = 2;

/** @returns {'cancelled' | 'done' | 'needsAdult' | 'open'} */
export function getAssignmentStatus({ isCancelled, quizScores }) {
  if (isCancelled) return 'cancelled';
  if (quizScores.some(({ score }) => score >= ASSIGNMENT_PASSING_SCORE)) return 'done';
  return quizScores.length >= MAX_QUIZZES_BELOW_PASSING ? 'needsAdult' : 'open';
}

/** Lists the assignments that count toward the limit, oldest first. */
export function getUnfinishedAssignments(player) {
  return player.assignments.filter((assignment) =>
    ['open', 'needsAdult'].includes(getAssignmentStatus(assignment)),
  );
}

/** Finds the unfinished assignment of a need or, with a null `misconceptionId`, of a chapter. */
export function findAssignment(player, { chapterId, misconceptionId }) {
  return getUnfinishedAssignments(player).find(
    (assignment) =>
      assignment.misconceptionId === misconceptionId &&
      (misconceptionId !== null || assignment.chapterId === chapterId),
  );
}

/** @returns {'alreadyAssigned' | 'limitReached' | null} */
export function getAssignmentObstacle(player, target) {
  if (findAssignment(player, target)) return 'alreadyAssigned';
  return getUnfinishedAssignments(player).length >= MAX_ASSIGNMENT_COUNT ? 'limitReached' : null;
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

function updateAssignment(player, assignmentId, getChanges) {
  const assignments = player.assignments.map((assignment) =>
    assignment.id === assignmentId ? { ...assignment, ...getChanges(assignment) } : assignment,
  );
  return { ...player, assignments };
}

/** The record stays, so that importing an older backup does not bring the assignment back. */
export function cancelAssignment(player, assignmentId) {
  return updateAssignment(player, assignmentId, () => ({ isCancelled: true }));
}

/** @param {{ id: string, score: number }} quizScore `id` is the quiz's. */
export function recordAssignmentScore(player, assignmentId, quizScore) {
  return updateAssignment(player, assignmentId, ({ quizScores }) => ({
    quizScores: [...quizScores, quizScore],
  }));
}
