import { ScrollView, StyleSheet, View } from 'react-native';
import Blackboard from '@/components/blackboard/Blackboard';
import Calculator from '@/components/calculator/Calculator';
import Card from '@/components/common/Card';
import MathText from '@/components/common/MathText';
import Picture from '@/components/common/Picture';
import Screen from '@/components/common/Screen';
import { useDisplay } from '@/hooks/useDisplay';
import { spacing } from '@/theme/tokens';
import TapFigure from './TapFigure';

/** The calculator or the blackboard, below a smaller copy of the question. */
export default function QuizToolOverlay({
  tool,
  header,
  question,
  choices,
  drawing,
  onDrawingChange,
  onClose,
}) {
  const { isShort } = useDisplay();
  return (
    <Screen header={!isShort && header} isScrollable={false}>
      <Card style={styles.question}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.questionContent}>
          <MathText
            variant="choice"
            text={question.prompt}
            spokenSource={question.spokenPrompt ?? question.prompt}
          />
          {question.imageId && <Picture pictureId={question.imageId} />}
          {question.figure && <TapFigure figure={question.figure} />}
          {choices.map((choice) => (
            <MathText key={choice} variant="caption" text={`• ${choice}`} />
          ))}
        </ScrollView>
      </Card>
      <View style={styles.tool}>
        {tool === 'calculator' ? (
          <Calculator onClose={onClose} />
        ) : (
          <Blackboard drawing={drawing} onDrawingChange={onDrawingChange} onClose={onClose} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flexShrink: 1, maxHeight: '36%', padding: 0, overflow: 'hidden' },
  questionContent: { gap: spacing.small, paddingHorizontal: 14, paddingVertical: spacing.small },
  // The question shrinks to leave the 390 pt that show every calculator key at Extra large text.
  tool: { flexGrow: 1, flexBasis: 390 },
});
