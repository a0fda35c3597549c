import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/appDriver';
import { launchToQuiz, submitResponse } from '../support/quizDriver';
import { getTemplateQuizzes } from '../support/templateQuizzes';

it.each(getTemplateQuizzes())(
  'accepts the key of each template of $name',
  async ({ questions }) => {
    await launchToQuiz(questions);

    const acceptedIds = [];
    for (const question of questions) {
      await submitResponse(question.answer);
      if (screen.queryByLabelText(/^Correct\./)) acceptedIds.push(question.id);
      await pressControl('Next');
    }

    expect(acceptedIds).toEqual(questions.map((question) => question.id));
  },
);
