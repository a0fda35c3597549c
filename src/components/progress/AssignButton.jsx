import Button from '@/components/common/Button';
import { getAssignmentObstacle, MAX_ASSIGNMENT_COUNT } from '@/domain/assignments';
import { useDialogStore, usePlayerStore } from '@/hooks/useAppContext';

/** Assigns `target`, a `{ chapterId, misconceptionId }`, to each of `players`. */
export default function AssignButton({ players, target, label }) {
  const addAssignment = usePlayerStore((state) => state.addAssignment);
  const showMessage = useDialogStore((state) => state.showMessage);
  const filterByObstacle = (obstacle) =>
    players.filter((player) => getAssignmentObstacle(player, target) === obstacle);

  function assignTarget() {
    players.forEach((player) => addAssignment(player.id, target));
    const namesAtLimit = filterByObstacle('limitReached').map((player) => player.name);
    if (namesAtLimit.length > 0) {
      showMessage({
        title: `${MAX_ASSIGNMENT_COUNT} at a time`,
        message: `Not assigned to ${namesAtLimit.join(', ')}. To make room, remove an assignment under Overview.`,
      });
    }
  }

  if (filterByObstacle('alreadyAssigned').length === players.length) {
    return <Button variant="secondary" isSmall icon="check" label="Assigned" disabled />;
  }
  return <Button isSmall label={label} onPress={assignTarget} />;
}
