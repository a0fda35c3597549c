import { useState } from 'react';
import { library } from '@/content/library';
import { getPicture } from '@/content/pictures';
import { isTypedQuestion } from '@/domain/grading';
import { getQuizQuestionIds } from '@/domain/quiz/quizQueries';
import { useDisplay } from './useDisplay';

// What fits above the four-row keypad on a phone of ordinary height.
const MAX_PROMPT_LENGTH = 180;
const MAX_PICTURE_HEIGHT = 80;

function isTallQuestion({ prompt, imageId }) {
  return (
    prompt.length > MAX_PROMPT_LENGTH ||
    (imageId !== null && getPicture(imageId).height > MAX_PICTURE_HEIGHT)
  );
}

/** Decides for a whole quiz whether the keypad has two rows, so that no key moves between questions. */
export function useCompactKeypad(quiz) {
  const { isShort, isTall } = useDisplay();
  const [hasTallQuestion] = useState(() => {
    const questions = getQuizQuestionIds(quiz).flatMap((id) => library.getQuestion(id) ?? []);
    return questions.filter(isTypedQuestion).some(isTallQuestion);
  });
  return isShort || (hasTallQuestion && !isTall);
}
