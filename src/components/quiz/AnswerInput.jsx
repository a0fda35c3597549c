import { useStore } from 'zustand';
import { ANSWER_INPUTS } from './answerInputs';

/** @param {object} props.answer The result of `useAnswerEntry`. */
export default function AnswerInput({ question, choices, answer }) {
  const entry = useStore(answer.entryStore);
  const { Input } = ANSWER_INPUTS[question.kind];
  return (
    <Input question={question} choices={choices} entry={entry} onChange={answer.changeEntry} />
  );
}
