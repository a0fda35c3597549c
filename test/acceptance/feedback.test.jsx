import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFeedbackService } from '@/services/feedbackApi';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import {
  flushPromises,
  launchApp,
  launchToHome,
  openAdultScreen,
  openPlayer,
  passGate,
  pressControl,
  relaunchApp,
  typeText,
} from '../support/appDriver';
import { buildItem, buildQueueEntry } from '../support/feedbackBuilders';
import { findQuestionOfKind } from '../support/progressBuilders';
import { getShownQuestion, launchToQuiz, openChapter, submitResponse } from '../support/quizDriver';
import { rejectAccess } from '../support/storageFaults';

const MESSAGE = 'Please add Roman numerals.';
const failedItem = buildItem({ status: 'failed', failedTryCount: 5, failureReason: 'unreachable' });

function createServicesWithItem(item) {
  return createFakeServices({ storageEntries: [buildQueueEntry([item])] });
}

async function launchToFeedback(services) {
  const launchedServices = await launchToHome(services);
  await openAdultScreen('Feedback');
  return launchedServices;
}

async function sendMessage(message = MESSAGE) {
  await typeText('Message', message);
  await pressControl('Send');
}

async function setOnline(services, isOnline) {
  act(() => services.network.setOnline(isOnline));
  await flushPromises();
}

describe('the form', () => {
  it('sends the category and the trimmed message', async () => {
    const services = await launchToFeedback();
    await pressControl('Other');
    await sendMessage(` ${MESSAGE}\n`);

    expect(services.feedback.requests).toMatchObject([
      { item: { category: 'Other', message: MESSAGE, chapterId: null, questionId: null } },
    ]);
  });

  it('confirms and clears itself after sending', async () => {
    await launchToFeedback();
    await sendMessage();

    expect(screen.getByText('Thank you! Your message was sent.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(screen.queryByText('Write at least 10 characters')).toBeNull();
  });

  it('counts an emoji as one character', async () => {
    await launchToFeedback();
    await typeText('Message', 'Nice 🍀');

    expect(screen.getByText('6 of 1,000 characters')).toBeOnTheScreen();
  });

  it.each([
    { length: 9, expectedError: 'Write at least 10 characters' },
    { length: 1001, expectedError: 'Use 1,000 characters or fewer' },
  ])('refuses a message of $length characters', async ({ length, expectedError }) => {
    const services = await launchToFeedback();
    await sendMessage('a'.repeat(length));

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(services.feedback.requests).toEqual([]);
  });

  it('sends once on a double tap', async () => {
    const services = await launchToFeedback();
    await typeText('Message', MESSAGE);
    fireEvent.press(screen.getByLabelText('Send'));
    await pressControl('Send');

    expect(services.feedback.requests).toHaveLength(1);
  });

  it('keeps the text, without a confirmation, when saving fails', async () => {
    const services = await launchToFeedback();
    services.storage.beforeWrite = rejectAccess;
    await sendMessage();
    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
    await pressControl('OK');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
    expect(screen.queryByText(/^Thank you/)).toBeNull();
  });

  it('asks before discarding a draft', async () => {
    await launchToFeedback();
    await typeText('Message', MESSAGE);
    await pressControl('Back');
    await pressControl('Stay');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });
});

describe('the queue', () => {
  it('shows offline feedback as queued, and as sent after reconnecting and relaunching', async () => {
    const services = await launchToFeedback();
    await setOnline(services, false);
    await sendMessage();
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    // A new network service starts online, as when the connection returns while the app is closed.
    await relaunchApp({ ...services, network: createFakeServices().network });
    await openPlayer('Sam');
    await openAdultScreen('Feedback');
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('sends when the connection returns', async () => {
    const services = await launchToFeedback();
    await setOnline(services, false);
    await sendMessage();
    await setOnline(services, true);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('sends a failed item on Try again', async () => {
    await launchToFeedback(createServicesWithItem(failedItem));
    await pressControl('Try again');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('deletes a failed item after a confirmation', async () => {
    await launchToFeedback(createServicesWithItem(failedItem));
    await pressControl('Delete');
    await pressControl('Delete message');

    expect(screen.queryByText(failedItem.message)).toBeNull();
  });

  it('shows the failure and keeps the item in a build without a server address', async () => {
    await launchToFeedback({ ...createFakeServices(), feedback: createFeedbackService(undefined) });
    await sendMessage();

    expect(screen.getByText(/^Your message could not be sent/)).toBeOnTheScreen();
    expect(screen.getByText(/^This version of the app cannot send feedback/)).toBeOnTheScreen();
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('does not delay the first screen', async () => {
    const services = createFakeServices();
    services.storage.beforeRead = (key) => key === 'feedbackQueue' && new Promise(() => {});
    await launchApp(services);

    expect(screen.getByLabelText('Add player')).toBeOnTheScreen();
  });

  it('can be loaded again after it failed to load at launch', async () => {
    const services = createServicesWithItem(failedItem);
    services.storage.beforeRead = (key) => {
      if (key === 'feedbackQueue') throw new Error('the value is unreadable');
    };
    await launchToFeedback(services);
    expect(screen.getByText('Your earlier messages did not open.')).toBeOnTheScreen();

    services.storage.beforeRead = () => {};
    await pressControl('Try again');
    expect(screen.getByText(failedItem.message)).toBeOnTheScreen();
  });
});

describe('Report a problem', () => {
  const question = findQuestionOfKind('numeric');

  async function launchToExplanation() {
    const services = await launchToQuiz([question]);
    await submitResponse(question.answer);
    return services;
  }

  async function openReport() {
    await pressControl('Report a problem');
    await passGate();
  }

  it('shows the gate in place of the form', async () => {
    await launchToExplanation();
    await pressControl('Report a problem');

    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('refers to the chapter from a lesson', async () => {
    const services = await launchToHome();
    await openChapter('place-value');
    await openReport();
    await sendMessage();

    expect(services.feedback.requests).toMatchObject([
      { item: { category: 'Error in content', chapterId: 'place-value', questionId: null } },
    ]);
  });

  it('refers to the question from an explanation', async () => {
    const services = await launchToExplanation();
    await openReport();
    await sendMessage();

    expect(services.feedback.requests).toMatchObject([
      { item: { chapterId: question.chapterId, questionId: question.id } },
    ]);
  });

  it('sends no reference after it is removed', async () => {
    const services = await launchToExplanation();
    await openReport();
    await pressControl('Remove this question');
    await sendMessage();

    expect(services.feedback.requests).toMatchObject([
      { item: { chapterId: null, questionId: null } },
    ]);
  });

  it('does not carry the reference over to the next message', async () => {
    const services = await launchToExplanation();
    await openReport();
    await sendMessage();
    await sendMessage();

    expect(services.feedback.requests[1].item).toMatchObject({ chapterId: null, questionId: null });
  });

  it('returns to an unchanged quiz', async () => {
    const services = await launchToExplanation();
    const expectedPlayerValue = services.storage.values.get('player/sam');
    await openReport();
    await sendMessage();
    await pressControl('Back');

    expect(getShownQuestion()).toBe(question);
    expect(screen.getByLabelText('Next')).toBeOnTheScreen();
    expect(services.storage.values.get('player/sam')).toBe(expectedPlayerValue);
  });
});
