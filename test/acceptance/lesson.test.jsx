import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { parseExample } from '@/domain/lesson';
import { splitLines } from '@/domain/mathText';
import { getSpokenText } from '@/domain/spokenText';
import { launchToHome, pressControl } from '../support/appDriver';
import { library } from '../support/progressBuilders';
import { openChapter } from '../support/quizDriver';

const chapter = library.getChapterContent('unit-fraction-multiples');

const isShown = (text) => screen.queryByLabelText(getSpokenText(text)) !== null;

beforeEach(async () => {
  await launchToHome();
  await openChapter(chapter.id);
});

it('reveals an example one step at a time', () => {
  const { steps } = parseExample(chapter.lessonBlocks.find((block) => block.type === 'example'));

  fireEvent.press(screen.getAllByLabelText('Show first step')[0]);

  expect(steps.filter(isShown)).toEqual([steps[0]]);
});

it('announces a revealed step on iOS, which has no live regions', () => {
  const { steps } = parseExample(chapter.lessonBlocks.find((block) => block.type === 'example'));

  fireEvent.press(screen.getAllByLabelText('Show first step')[0]);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall?.[0]).toBe(
    Platform.select({ ios: getSpokenText(steps[0]) }),
  );
});

it('shows every line of the summary on its tab', async () => {
  const lines = splitLines(chapter.summary);

  await pressControl('Summary');

  expect(lines.filter(isShown)).toEqual(lines);
});

it('enlarges a tapped picture', () => {
  fireEvent.press(screen.getAllByTestId('picture')[1]);

  expect(screen.getByLabelText('Bigger')).toBeOnTheScreen();
});
