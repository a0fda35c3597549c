import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getSpokenText } from '@/domain/spokenText';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { changeAppState, launchToHome, openAdultScreen, pressControl } from '../support/appDriver';
import { findQuestionOfKind, getAllQuestions, library } from '../support/progressBuilders';
import { launchToQuiz, openChapter, submitResponse } from '../support/quizDriver';

const spokenPromptQuestion = getAllQuestions().find(
  ({ kind, spokenPrompt }) => kind === 'numeric' && spokenPrompt,
);

describe('in a chapter', () => {
  let speech;

  beforeEach(async () => {
    ({ speech } = await launchToHome());
    await openChapter('unit-fraction-multiples');
  });

  it('reads the visible tab', async () => {
    await pressControl('Summary');
    await pressControl('Speak');

    const { summary } = library.getChapterContent('unit-fraction-multiples');
    expect(speech.utterance.text).toBe(getSpokenText(summary));
  });

  it.each(['Stop', 'Summary', 'Back', 'Practice'])('stops on %s', async (controlName) => {
    await pressControl('Speak');
    await pressControl(controlName);

    expect(speech.utterance).toBeNull();
  });

  it('stops when the app goes to the background', async () => {
    await pressControl('Speak');
    await changeAppState('background');

    expect(speech.utterance).toBeNull();
  });
});

describe('in a quiz', () => {
  it('reads every choice', async () => {
    const question = findQuestionOfKind('choice');
    const { speech } = await launchToQuiz([question]);
    await pressControl('Speak');

    expect(speech.utterance.text.split('\n')).toEqual(
      expect.arrayContaining(question.choices.map(getSpokenText)),
    );
  });

  it('stops at the next question', async () => {
    const { speech } = await launchToQuiz([spokenPromptQuestion]);
    await submitResponse(spokenPromptQuestion.answer);
    await pressControl('Speak the feedback');
    await pressControl('Next');

    expect(speech.utterance).toBeNull();
  });

  it('reads a question automatically for a player with that option', async () => {
    const { speech } = await launchToQuiz([spokenPromptQuestion], { autoReadOn: true });

    expect(speech.utterance.text).toBe(getSpokenText(spokenPromptQuestion.spokenPrompt));
  });

  it('reads nothing automatically while a screen reader runs', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    const { speech } = await launchToQuiz([spokenPromptQuestion], { autoReadOn: true });
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);

    expect(speech.utterance).toBeNull();
  });
});

describe('the settings', () => {
  it('give a sample at the chosen rate', async () => {
    const { speech } = await launchToHome();
    await openAdultScreen('Settings');
    fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', 0.699999988);
    await pressControl('Hear a sample');

    expect(speech.utterance.rate).toBe(0.7);
  });

  it('hide Speak when speech is off', async () => {
    await launchToHome();
    await openAdultScreen('Settings');
    await pressControl('Read aloud');
    await pressControl('Back');
    await openChapter('place-value');

    expect(screen.queryByLabelText('Speak')).toBeNull();
  });
});

describe('without an engine', () => {
  beforeEach(() => {
    const services = createFakeServices();
    services.speech.hasEngine = false;
    return launchToHome(services);
  });

  it('hides Speak', async () => {
    await openChapter('place-value');

    expect(screen.queryByLabelText('Speak')).toBeNull();
  });

  it('says so in Settings', async () => {
    await openAdultScreen('Settings');

    expect(screen.getByText('Not available on this device.')).toBeOnTheScreen();
  });
});
