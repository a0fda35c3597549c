import { useState } from 'react';
import Screen from '@/components/common/Screen';
import { library } from '@/content/library';
import { isTypedQuestion } from '@/domain/grading';
import { getCurrentAttempt, getVisibleChoices } from '@/domain/quiz/quizQueries';
import { getSpokenPrompt } from '@/domain/quiz/quizText';
import { useAnswerEntry } from '@/hooks/useAnswerEntry';
import { useDisplay } from '@/hooks/useDisplay';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import AnswerControls from './AnswerControls';
import AnswerFeedback from './AnswerFeedback';
import AnswerInput from './AnswerInput';
import ClueCard from './ClueCard';
import FeedbackControls from './FeedbackControls';
import HelpBar from './HelpBar';
import QuestionCard from './QuestionCard';
// A named import, so that Metro evaluates the tools and react-native-svg only on first use.
import { QuizToolOverlay } from './QuizToolOverlay';
import ResponseCard from './ResponseCard';

/** One question of the quiz. It is keyed by question, so its answer and tools last until Next. */
export default function QuizQuestion({
  player,
  header,
  isKeypadCompact,
  tool,
  onCloseTool,
  onFinish,
}) {
  const { quiz } = player;
  const { current } = quiz;
  const question = library.getQuestion(current.questionId);
  const choices = getVisibleChoices(question, current);

  const { isShort } = useDisplay();
  const { scrollRef, scrollIntoView } = useScrollIntoView();
  const answer = useAnswerEntry(question, current.removedChoices);
  const [drawing, setDrawing] = useState();
  const [calculation, setCalculation] = useState();

  if (tool) {
    return (
      <QuizToolOverlay
        tool={tool}
        question={question}
        choices={choices}
        drawing={drawing}
        onDrawingChange={setDrawing}
        calculation={calculation}
        onCalculationChange={setCalculation}
        onClose={onCloseTool}
      />
    );
  }

  const isAnswering = current.phase === 'answering';
  const firstTry = current.phase !== 'answered' && getCurrentAttempt(quiz);
  // A short screen has no room for the help bar among the fixed controls.
  const helpBar = <HelpBar player={player} question={question} />;
  const footer = isAnswering ? (
    <AnswerControls
      question={question}
      answer={answer}
      isKeypadCompact={isKeypadCompact}
      helpBar={!isShort && helpBar}
    />
  ) : (
    <FeedbackControls quiz={quiz} onFinish={onFinish} />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <QuestionCard
        question={question}
        speechText={[getSpokenPrompt(question), ...choices].join('\n')}
        isReadAutomatically={player.autoReadOn && isAnswering}
      />
      {firstTry && (
        <ResponseCard label="First try" question={question} response={firstTry.response} />
      )}
      {isAnswering ? (
        <>
          {current.clued && <ClueCard clue={question.clue} onLayout={scrollIntoView} />}
          {!isTypedQuestion(question) && (
            <AnswerInput question={question} choices={choices} answer={answer} />
          )}
          {isShort && helpBar}
        </>
      ) : (
        <AnswerFeedback quiz={quiz} question={question} onLayout={scrollIntoView} />
      )}
    </Screen>
  );
}
