import { screen } from '@testing-library/react-native';
import PressableSurface from '@/components/common/PressableSurface';
import { launchToHome, openMenuItem, pressControl, pressKeys } from '../support/appDriver';
import { drawHorizontalLine, getShownStrokes } from '../support/blackboardDriver';
import { findQuestionOfKind, getAllQuestions } from '../support/progressBuilders';
import { answerQuestion, launchToQuiz, submitResponse } from '../support/quizDriver';

async function pressControls(names) {
  for (const name of names) await pressControl(name);
}

function getCalculatorResult() {
  return screen.getByTestId('calculator-result');
}

function getShownToolIds() {
  return getShownStrokes().map((stroke) => stroke.toolId);
}

describe('the calculator from the drawer', () => {
  beforeEach(async () => {
    await launchToHome();
    await openMenuItem('Calculator');
  });

  it('shows Error for 1 ÷ 0, and C clears it', async () => {
    await pressControls(['1', 'Divided by', '0', 'Equals']);
    expect(getCalculatorResult()).toHaveTextContent('Error');

    await pressControl('Clear');

    expect(getCalculatorResult()).toHaveTextContent('0');
  });

  it('shows the expression with its result', async () => {
    await pressControls(['9', '0', 'Squared', 'Plus', '5', 'Equals']);

    expect(screen.getByText('90² + 5 =')).toBeVisible();
    expect(getCalculatorResult()).toHaveTextContent('8,105');
  });

  it('shows the memory indicator until the memory is cleared', async () => {
    await pressControls(['7', 'Add to memory', 'Clear']);
    expect(screen.getByLabelText('Memory in use')).toBeVisible();

    await pressControl('Clear memory');

    expect(screen.queryByLabelText('Memory in use')).toBeNull();
  });

  it('re-renders no key on a key press', async () => {
    // Each render of a PressableSurface gives its child a new props object.
    const getRenderedProps = () =>
      screen.UNSAFE_getAllByType(PressableSurface).map((surface) => surface.children[0].props);
    const initialProps = new Set(getRenderedProps());

    await pressControl('7');

    const changedProps = getRenderedProps().filter((props) => !initialProps.has(props));
    expect(changedProps.map((props) => props['aria-label'])).toEqual([]);
  });
});

describe('the blackboard from the drawer', () => {
  beforeEach(async () => {
    await launchToHome();
    await openMenuItem('Blackboard');
    drawHorizontalLine(20);
  });

  it.each([
    { label: 'Yellow chalk', toolId: 'yellowChalk' },
    { label: 'Blue chalk', toolId: 'blueChalk' },
    { label: 'Eraser', toolId: 'eraser' },
  ])('applies $label to the next stroke only', async ({ label, toolId }) => {
    await pressControl(label);
    drawHorizontalLine(40);

    expect(getShownToolIds()).toEqual(['whiteChalk', toolId]);
  });

  it('undoes the last stroke', async () => {
    const expectedStrokes = getShownStrokes();
    drawHorizontalLine(40);

    await pressControl('Undo');

    expect(getShownStrokes()).toEqual(expectedStrokes);
  });

  it('is empty after Clear', async () => {
    await pressControl('Clear');

    expect(getShownStrokes()).toEqual([]);
  });

  it('undoes Clear', async () => {
    await pressControls(['Clear', 'Undo']);

    expect(getShownToolIds()).toEqual(['whiteChalk']);
  });
});

describe('the tools over a quiz', () => {
  it.each([{ tool: 'Calculator' }, { tool: 'Blackboard' }])(
    'keep the question visible above the $tool',
    async ({ tool }) => {
      const question = getAllQuestions().find(({ prompt }) => /^[a-z\d ,]+\?$/i.test(prompt));
      await launchToQuiz([question]);

      await pressControl(tool);

      expect(screen.getByLabelText('Close')).toBeVisible();
      expect(screen.getByText(question.prompt)).toBeVisible();
    },
  );

  it('calculate', async () => {
    await launchToQuiz([findQuestionOfKind('numeric')]);

    await pressControls(['Calculator', '6', 'Times', '7', 'Equals']);

    expect(getCalculatorResult()).toHaveTextContent('42');
  });

  it('keep a partly typed fraction', async () => {
    await launchToQuiz([findQuestionOfKind('fraction')]);
    await pressControl('Whole number: empty');
    pressKeys(1);
    await pressControl('Top number: empty');
    pressKeys(1);

    await pressControls(['Calculator', '5', 'Close', 'Blackboard', 'Close']);

    expect(screen.getByLabelText('Whole number: 1')).toBeVisible();
    expect(screen.getByLabelText('Top number: 1')).toBeVisible();
    expect(screen.getByLabelText('Bottom number: empty')).toBeVisible();
  });
});

describe('a drawing made during a quiz', () => {
  const question = findQuestionOfKind('numeric');

  beforeEach(async () => {
    await launchToQuiz([question]);
    await pressControl('Blackboard');
    drawHorizontalLine(20);
    await pressControl('Close');
  });

  it('is kept when the blackboard is reopened', async () => {
    await pressControl('Blackboard');

    expect(getShownStrokes()).toHaveLength(1);
  });

  it('is kept while the explanation is shown', async () => {
    await submitResponse(question.answer);
    await pressControl('Blackboard');

    expect(getShownStrokes()).toHaveLength(1);
  });

  it('is discarded when the question changes', async () => {
    await answerQuestion();
    await pressControl('Blackboard');

    expect(screen.getByLabelText('Undo')).toBeDisabled();
    expect(getShownStrokes()).toEqual([]);
  });
});

it('keeps the calculator’s result until the question changes', async () => {
  await launchToQuiz([findQuestionOfKind('numeric')]);
  await pressControls(['Calculator', '7', 'Close', 'Calculator']);
  expect(getCalculatorResult()).toHaveTextContent('7');

  await pressControl('Close');
  await answerQuestion();
  await pressControl('Calculator');
  expect(getCalculatorResult()).toHaveTextContent('0');
});
