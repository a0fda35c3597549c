import WrappingRow from '@/components/common/WrappingRow';
import ResponseCard from './ResponseCard';
import TapFigure from './TapFigure';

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
            question={question}
            response={response}
            isCorrect={isCorrect}
          />
        )}
        {!isCorrect && (
          <ResponseCard label="Answer" question={question} response={question.answer} isCorrect />
        )}
      </WrappingRow>
    </>
  );
}
