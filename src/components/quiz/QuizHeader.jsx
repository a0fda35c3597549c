import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import ProgressBar from '@/components/common/ProgressBar';
import Row from '@/components/common/Row';
import { getQuizPosition } from '@/domain/quiz/quizQueries';
import { useDisplay } from '@/hooks/useDisplay';

export default function QuizHeader({ quiz, onLeave, onOpenTool }) {
  const { isNarrow } = useDisplay();
  const { number, total } = getQuizPosition(quiz);
  const isDiagnostic = quiz.mode === 'diagnostic';
  const completedCount = quiz.current.phase === 'answered' ? number : number - 1;

  return (
    <Row>
      <IconButton icon="close" label="Leave quiz" onPress={onLeave} />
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
        <IconButton icon="calculate" label="Calculator" onPress={() => onOpenTool('calculator')} />
      )}
      <IconButton icon="gesture" label="Blackboard" onPress={() => onOpenTool('blackboard')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
});
