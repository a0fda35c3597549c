import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import ProgressBar from '@/components/common/ProgressBar';
import Row from '@/components/common/Row';
import { getQuizPosition } from '@/domain/quiz/quizQueries';
import { useDisplay } from '@/hooks/useDisplay';

// The buttons are memoized because every answer renders the header again.
const LeaveButton = memo(function LeaveButton({ onLeave }) {
  return <IconButton icon="close" label="Leave quiz" onPress={onLeave} />;
});

const ToolButton = memo(function ToolButton({ tool, onOpenTool, ...buttonProps }) {
  return <IconButton onPress={() => onOpenTool(tool)} {...buttonProps} />;
});

export default function QuizHeader({ quiz, onLeave, onOpenTool }) {
  const { isNarrow } = useDisplay();
  const { number, total } = getQuizPosition(quiz);
  const isDiagnostic = quiz.mode === 'diagnostic';
  const completedCount = quiz.current.phase === 'answered' ? number : number - 1;

  return (
    <Row>
      <LeaveButton onLeave={onLeave} />
      <Row
        accessible
        aria-label={`Question ${number} of ${isDiagnostic ? 'at most ' : ''}${total}`}
        style={styles.progress}
      >
        <ProgressBar
          percentage={quiz.finishedAt ? 100 : (completedCount / total) * 100}
          height={16}
        />
        <AppText variant={isNarrow ? 'tag' : 'smallLabel'} isBold>
          {isDiagnostic ? `Question ${number}` : `${number}/${total}`}
        </AppText>
      </Row>
      {!isDiagnostic && (
        <ToolButton tool="calculator" icon="calculate" label="Calculator" onOpenTool={onOpenTool} />
      )}
      <ToolButton tool="blackboard" icon="gesture" label="Blackboard" onOpenTool={onOpenTool} />
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
});
