import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Blackboard from '@/components/blackboard/Blackboard';
import Calculator from '@/components/calculator/Calculator';
import Card from '@/components/common/Card';
import MathText from '@/components/common/MathText';
import Picture from '@/components/common/Picture';
import Screen from '@/components/common/Screen';
import TextScaleLimit from '@/components/common/TextScaleLimit';
import { getPicture } from '@/content/pictures';
import { getSpokenPrompt } from '@/domain/quiz/quizText';
import { spacing } from '@/theme/tokens';
import TapFigure from './TapFigure';

const FIGURE_HEIGHT_RATIO = 0.25;
// Below this width a figure's labels are unreadable, so the question scrolls instead.
const MIN_FIGURE_WIDTH = 200;

/** Narrows a figure of the given `size` until it leaves room for the tool. */
function FittedFigure({ size, children }) {
  const maxHeight = useWindowDimensions().height * FIGURE_HEIGHT_RATIO;
  const maxWidth = Math.max(MIN_FIGURE_WIDTH, (maxHeight * size.width) / size.height);
  return <View style={[styles.figure, { maxWidth }]}>{children}</View>;
}

/** The calculator or the blackboard, below a smaller copy of the question. */
export function QuizToolOverlay({
  tool,
  question,
  choices,
  drawing,
  onDrawingChange,
  calculation,
  onCalculationChange,
  onClose,
}) {
  return (
    <Screen isScrollable={false}>
      <Card style={styles.question}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.questionContent}>
          <MathText
            variant="choice"
            text={question.prompt}
            spokenSource={getSpokenPrompt(question)}
          />
          {question.imageId && (
            <FittedFigure size={getPicture(question.imageId)}>
              <Picture pictureId={question.imageId} />
            </FittedFigure>
          )}
          {question.figure && (
            <FittedFigure size={question.figure}>
              <TapFigure figure={question.figure} />
            </FittedFigure>
          )}
          {choices.map((choice) => (
            <MathText key={choice} variant="caption" text={`• ${choice}`} />
          ))}
        </ScrollView>
      </Card>
      <View style={styles.tool}>
        {tool === 'calculator' ? (
          <TextScaleLimit>
            <Calculator state={calculation} onStateChange={onCalculationChange} onClose={onClose} />
          </TextScaleLimit>
        ) : (
          <Blackboard drawing={drawing} onDrawingChange={onDrawingChange} onClose={onClose} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flexShrink: 1, maxHeight: '48%', padding: 0, overflow: 'hidden' },
  figure: { width: '100%', alignSelf: 'center' },
  questionContent: { gap: spacing.small, paddingHorizontal: 14, paddingVertical: spacing.small },
  // The question shrinks to leave the 390 pt that show every calculator key at Extra large text.
  tool: { flexGrow: 1, flexBasis: 390 },
});
