import { StackActions, useNavigation } from '@react-navigation/native';
import { library } from '@/content/library';
import { getQuizTitle } from '@/domain/quiz/quizText';
import { useDialogStore, useQuizActions } from './useAppContext';

/** Returns a function that starts or resumes the quiz for a request, and shows it. */
export function useOpenQuiz({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  const { openQuiz, getAbandonedQuiz } = useQuizActions();
  const showDialog = useDialogStore((state) => state.showDialog);

  /** Resolves to the chosen request, or to undefined when the dialog is dismissed. */
  function chooseQuiz(unfinishedQuiz, request) {
    return showDialog({
      title: 'You have a quiz to finish',
      message: `You are partway through “${getQuizTitle(unfinishedQuiz, library)}”. A new quiz will take its place.`,
      actions: [
        { label: 'Finish it', value: unfinishedQuiz },
        { label: 'Start the new one', value: request, variant: 'secondary' },
      ],
    });
  }

  return async function showQuiz(request) {
    const abandonedQuiz = getAbandonedQuiz(request);
    const chosenRequest = abandonedQuiz ? await chooseQuiz(abandonedQuiz, request) : request;
    if (!chosenRequest || !(await openQuiz(chosenRequest))) return;
    if (replacesScreen) navigation.dispatch(StackActions.replace('Quiz'));
    else navigation.navigate('Quiz');
  };
}
