import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import WrappingRow from '@/components/common/WrappingRow';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import MathText from '@/components/common/MathText';
import Row from '@/components/common/Row';
import { formatResponse } from '@/domain/quiz/quizText';
import { colors } from '@/theme/tokens';
import TapFigure from './TapFigure';

function ResponseCard({ label, text, isCorrect }) {
  return (
    <Card tone={isCorrect ? 'success' : 'error'} style={styles.card}>
      <Row isSpread>
        <Row>
          <Icon
            name={isCorrect ? 'check-circle' : 'cancel'}
            size={22}
            color={isCorrect ? colors.success : colors.error}
          />
          <AppText variant="caption">{label}</AppText>
        </Row>
        <MathText variant="choice" text={text} />
      </Row>
    </Card>
  );
}

/**
 * Shows a response beside the answer key, and marks both on a tap figure.
 * @param {string} [props.speakerName] Who gave the response.
 */
export default function ResponseComparison({ question, response, isCorrect, speakerName = 'You' }) {
  return (
    <>
      {question.figure && (
        <TapFigure
          figure={question.figure}
          marksByRegionId={{ [response]: 'incorrect', [question.answer]: 'correct' }}
        />
      )}
      <WrappingRow>
        {response !== null && (
          <ResponseCard
            label={`${speakerName} said`}
            text={formatResponse(question, response)}
            isCorrect={isCorrect}
          />
        )}
        {!isCorrect && (
          <ResponseCard label="Answer" text={formatResponse(question, question.answer)} isCorrect />
        )}
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, paddingVertical: 10 },
});
