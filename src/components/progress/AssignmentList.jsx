import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import TextColumn from '@/components/common/TextColumn';
import { library } from '@/content/library';
import {
  ASSIGNMENT_PASSING_SCORE,
  getAssignmentStatus,
  getUnfinishedAssignments,
} from '@/domain/assignments';
import { QUIZ_QUESTION_COUNT } from '@/domain/quizStars';
import { useDialogStore, usePlayerStore } from '@/hooks/useAppContext';

const SHOWN_DONE_COUNT = 2;
const CARD_TONES = { done: 'success', needsAdult: 'clue' };

function describeAssignment(assignment, playerName) {
  const bestScore = Math.max(0, ...assignment.quizScores.map(({ score }) => score));
  const bestText = `${bestScore} of ${QUIZ_QUESTION_COUNT}`;
  const descriptions = {
    open: `It is done at ${ASSIGNMENT_PASSING_SCORE} of ${QUIZ_QUESTION_COUNT}. ${playerName} will find it on Home.`,
    needsAdult: `Time to step in: the best score so far is ${bestText}. Go through the lesson with ${playerName}, then try a quiz together.`,
    done: `Done, with ${bestText}.`,
  };
  return descriptions[getAssignmentStatus(assignment)];
}

function AssignmentCard({ player, assignment }) {
  const cancelAssignment = usePlayerStore((state) => state.cancelAssignment);
  const showDialog = useDialogStore((state) => state.showDialog);
  const status = getAssignmentStatus(assignment);
  const subject =
    library.getMisconception(assignment.misconceptionId) ??
    library.getChapter(assignment.chapterId);
  const title = subject?.title ?? 'A chapter that is no longer in the app';

  async function confirmRemoval() {
    const isConfirmed = await showDialog({
      title: 'Remove this assignment?',
      message: title,
      actions: [
        { label: 'Keep it', variant: 'secondary' },
        { label: 'Remove', variant: 'danger', value: true },
      ],
    });
    if (isConfirmed) cancelAssignment(player.id, assignment.id);
  }

  return (
    <Card tone={CARD_TONES[status]}>
      <Row isSpread>
        <TextColumn>
          <AppText variant="label">{title}</AppText>
        </TextColumn>
        {status !== 'done' && (
          <IconButton
            icon="delete-outline"
            label={`Remove assignment: ${title}`}
            onPress={confirmRemoval}
          />
        )}
      </Row>
      <AppText variant="caption">{describeAssignment(assignment, player.name)}</AppText>
    </Card>
  );
}

export default function AssignmentList({ player }) {
  const doneAssignments = player.assignments.filter(
    (entry) => getAssignmentStatus(entry) === 'done',
  );
  const assignments = [
    ...getUnfinishedAssignments(player),
    ...doneAssignments.slice(-SHOWN_DONE_COUNT),
  ];
  if (assignments.length === 0) return null;
  return (
    <Section title="Assignments">
      {assignments.map((assignment) => (
        <AssignmentCard key={assignment.id} player={player} assignment={assignment} />
      ))}
    </Section>
  );
}
