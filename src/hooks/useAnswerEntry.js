import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { applyKeypadKey, createAnswerEntry, getEntryResponse } from '@/domain/answerEntry';
import { hasCompletedStreak } from '@/domain/quiz/quizQueries';
import { selectActivePlayer } from '@/stores/playerStore';
import { useAppContext, useQuizActions } from './useAppContext';
import { usePlaySound } from './usePlaySound';

/** Holds the answer being composed for one question, and submits it. */
export function useAnswerEntry(question, removedChoices) {
  const { playerStore } = useAppContext();
  const { getGrade, submitResponse } = useQuizActions();
  const playSound = usePlaySound();
  const [entry, setEntry] = useState(() => createAnswerEntry(question));
  const [errorMessage, setErrorMessage] = useState(null);

  const pressKey = useCallback((key) => {
    setEntry((currentEntry) => applyKeypadKey(currentEntry, key));
    setErrorMessage(null);
  }, []);

  function changeEntry(changes) {
    setEntry({ ...entry, ...changes });
    setErrorMessage(null);
  }

  function celebrateAnswer() {
    const { quiz } = selectActivePlayer(playerStore.getState());
    playSound(hasCompletedStreak(quiz) ? 'powerUp' : 'correct');
    notificationAsync(NotificationFeedbackType.Success);
  }

  function checkAnswer() {
    // Fifty-fifty may have removed the selected choice.
    const response = removedChoices.includes(entry.value) ? '' : getEntryResponse(entry);
    const { verdict, message } = getGrade(response);
    if (verdict === 'invalid') setErrorMessage(message);
    else submitResponse(response);
    if (verdict === 'correct') celebrateAnswer();
    // A second chance starts empty, so that Check cannot spend it on the same answer.
    if (verdict === 'incorrect') setEntry(createAnswerEntry(question));
  }

  return { entry, errorMessage, pressKey, changeEntry, checkAnswer };
}
