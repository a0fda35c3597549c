import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuizActions } from './useAppContext';

/** Returns a function that starts or resumes the quiz for a request, and shows it. */
export function useOpenQuiz({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  const { openQuiz } = useQuizActions();

  return async function showQuiz(request) {
    if (!(await openQuiz(request))) return;
    if (replacesScreen) navigation.dispatch(StackActions.replace('Quiz'));
    else navigation.navigate('Quiz');
  };
}
