import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/common/Card';
import MathText from '@/components/common/MathText';
import Picture from '@/components/common/Picture';
import SpeakButton from '@/components/common/SpeakButton';
import { getSpokenPrompt } from '@/domain/quiz/quizText';
import { useDisplay } from '@/hooks/useDisplay';
import { spacing } from '@/theme/tokens';

/** @param {string} props.speechText What Speak reads: the prompt, and any choices. */
function QuestionCard({ question, speechText, isReadAutomatically }) {
  const { isNarrow } = useDisplay();
  return (
    <Card testID={`question:${question.id}`}>
      <View style={isNarrow ? styles.promptColumn : styles.promptRow}>
        <MathText
          variant="prompt"
          text={question.prompt}
          spokenSource={getSpokenPrompt(question)}
          isFocusedOnMount
          style={isNarrow ? styles.promptInColumn : styles.promptInRow}
        />
        <SpeakButton text={speechText} isAutomatic={isReadAutomatically} />
      </View>
      {question.imageId && <Picture pictureId={question.imageId} />}
    </Card>
  );
}

export default memo(QuestionCard);

const styles = StyleSheet.create({
  promptRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small },
  promptColumn: { alignItems: 'flex-end', gap: spacing.tiny },
  promptInRow: { flex: 1, alignSelf: 'center' },
  promptInColumn: { alignSelf: 'stretch' },
});
