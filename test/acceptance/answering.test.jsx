import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getSpokenText } from '@/domain/spokenText';
import { getMisconceptionResponse, getWrongResponse } from '../../dev/simulation/responses';
import {
  flushPromises,
  openAdultScreen,
  pressControl,
  pressKeys,
  relaunchApp,
} from '../support/appDriver';
import { findQuestionOfKind, getAllQuestions, library } from '../support/progressBuilders';
import {
  answerQuestion,
  getShownQuestion,
  launchToQuiz,
  resumeQuiz,
  submitResponse,
} from '../support/quizDriver';

const threeFourthsQuestion = getAllQuestions().find(
  ({ kind, answer, answerForm }) => kind === 'fraction' && answer === '3/4' && answerForm === 'any',
);
const numericQuestion = findQuestionOfKind('numeric');

async function leaveQuiz() {
  await pressControl('Leave quiz');
  await pressControl('Leave');
}

describe('Check', () => {
  it('accepts 6/8 for 3/4', async () => {
    await launchToQuiz([threeFourthsQuestion]);
    await submitResponse('6/8');

    expect(screen.getByLabelText(/^Correct\./)).toBeOnTheScreen();
  });

  it('says what to fix in an incomplete fraction', async () => {
    await launchToQuiz([threeFourthsQuestion]);
    pressKeys('3');
    await pressControl('Check');

    expect(screen.getByText('Your fraction needs a bottom number.')).toBeOnTheScreen();
  });

  it('records one attempt when an incomplete fraction is completed', async () => {
    await launchToQuiz([threeFourthsQuestion]);
    pressKeys('3');
    await pressControl('Check');
    await pressControl('Next box');
    pressKeys('4');
    expect(screen.queryByText(/needs a bottom number/)).toBeNull();
    await pressControl('Check');
    await leaveQuiz();
    await openAdultScreen('Progress');

    expect(screen.getByText(/: 1 of 1 right$/)).toBeOnTheScreen();
  });

  it('grades nothing until a region of a figure is selected', async () => {
    await launchToQuiz([findQuestionOfKind('tapFigure')]);
    await pressControl('Check');

    expect(screen.getByText('Tap a part of the picture first.')).toBeOnTheScreen();
  });

  it('names the misconception behind a wrong answer', async () => {
    const question = getAllQuestions().find((candidate) =>
      getMisconceptionResponse(candidate, 'denominators-added'),
    );
    await launchToQuiz([question]);
    await submitResponse(getMisconceptionResponse(question, 'denominators-added'));

    const { studentFeedback } = library.getMisconception('denominators-added');
    expect(screen.getByLabelText(getSpokenText(studentFeedback))).toBeOnTheScreen();
  });

  it('plays a sound for a right answer and none for a wrong one', async () => {
    const { sound } = await launchToQuiz([numericQuestion]);
    await answerQuestion();
    await answerQuestion(getWrongResponse(getShownQuestion()));

    expect(sound.playedSounds).toEqual(['correct']);
  });
});

describe('Clue', () => {
  it.each([
    { isClued: false, expectedPercentage: 10 },
    { isClued: true, expectedPercentage: 5 },
  ])(
    'gives $expectedPercentage percent for 4 of 40 questions when isClued is $isClued',
    async ({ isClued, expectedPercentage }) => {
      await launchToQuiz([numericQuestion]);
      for (let index = 0; index < 4; index += 1) {
        if (isClued) await pressControl('Clue');
        await answerQuestion();
      }
      await leaveQuiz();
      await openAdultScreen('Progress');

      expect(
        screen.getByLabelText(`. ${expectedPercentage}% mastered`, { exact: false }),
      ).toBeOnTheScreen();
    },
  );

  it('stays open on the same question after a relaunch', async () => {
    const services = await launchToQuiz([numericQuestion]);
    await answerQuestion();
    const question = getShownQuestion();
    await pressControl('Clue');
    await relaunchApp(services);
    await resumeQuiz();

    expect(screen.getByLabelText(getSpokenText(question.clue))).toBeOnTheScreen();
  });
});

describe('leaving a quiz', () => {
  it('keeps an answer given just before the app closed', async () => {
    const services = await launchToQuiz([numericQuestion]);
    await submitResponse(numericQuestion.answer);
    await relaunchApp(services);

    expect(screen.getByLabelText('Sam, 1%')).toBeOnTheScreen();
  });

  it('stays on the question when the child keeps playing', async () => {
    await launchToQuiz([numericQuestion]);
    await pressControl('Leave quiz');
    await pressControl('Keep playing');

    expect(getShownQuestion()).toBe(numericQuestion);
  });

  it('asks first on the system back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchToQuiz([numericQuestion]);
    const [, handleBackPress] = addEventListener.mock.calls[0];
    act(() => {
      handleBackPress();
    });
    await flushPromises();

    expect(screen.getByText('Take a break?')).toBeOnTheScreen();
  });
});
