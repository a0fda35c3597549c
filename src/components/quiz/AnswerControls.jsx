import { StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import Keypad from '@/components/common/Keypad';
import Row from '@/components/common/Row';
import StatusMessage from '@/components/common/StatusMessage';
import { isTypedQuestion } from '@/domain/grading';
import { useDisplay } from '@/hooks/useDisplay';
import AnswerInput from './AnswerInput';
import { ANSWER_INPUTS } from './answerInputs';

/**
 * The fixed controls below a question. A typed answer's field stays here, beside its keypad, so it
 * is visible however far the question is scrolled.
 * @param {object} props.answer The result of `useAnswerEntry`.
 */
export default function AnswerControls({ question, answer, isKeypadCompact, helpBar }) {
  const { isShort } = useDisplay();
  const { extraKey } = ANSWER_INPUTS[question.kind];
  const isTyped = isTypedQuestion(question);

  const message = answer.errorMessage && <StatusMessage message={answer.errorMessage} />;
  const field = isTyped && <AnswerInput question={question} answer={answer} />;
  const keypad = isTyped && (
    <Keypad extraKey={extraKey} isCompact={isKeypadCompact} onKeyPress={answer.pressKey} />
  );
  const checkButton = <Button label="Check" onPress={answer.checkAnswer} />;

  if (isTyped && isShort) {
    return (
      <>
        {message}
        <Row>
          <View style={styles.field}>{field}</View>
          {checkButton}
        </Row>
        {keypad}
      </>
    );
  }
  return (
    <>
      {field}
      {message}
      {helpBar}
      {keypad}
      {checkButton}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
