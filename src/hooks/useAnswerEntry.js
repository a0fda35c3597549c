import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { createStore } from 'zustand/vanilla';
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
  // Only AnswerInput subscribes, so a key press does not render the whole question again.
  const [entryStore] = useState(() => createStore(() => createAnswerEntry(question)));
  const [errorMessage, setErrorMessage] = useState(null);

  const pressKey = useCallback(
    (key) => {
      entryStore.setState((entry) => applyKeypadKey(entry, key));
      setErrorMessage(null);
    },
    [entryStore],
  );

  const changeEntry = useCallback(
    (changes) => {
      entryStore.setState(changes);
      setErrorMessage(null);
    },
    [entryStore],
  );

  function playSuccessEffects() {
    const { quiz } = selectActivePlayer(playerStore.getState());
    playSound(hasCompletedStreak(quiz) ? 'powerUp' : 'correct');
    notificationAsync(NotificationFeedbackType.Success);
  }

  function checkAnswer() {
    const entry = entryStore.getState();
    // Fifty-fifty may have removed the selected choice.
    const response = removedChoices.includes(entry.value) ? '' : getEntryResponse(entry);
    const { verdict, message } = getGrade(response);
    if (verdict === 'invalid') setErrorMessage(message);
    else submitResponse(response);
    if (verdict === 'correct') playSuccessEffects();
    // A second chance starts empty, so that Check cannot spend it on the same answer.
    if (verdict === 'incorrect') entryStore.setState(createAnswerEntry(question));
  }

  return { entryStore, errorMessage, pressKey, changeEntry, checkAnswer };
}
