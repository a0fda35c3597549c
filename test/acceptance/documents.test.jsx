import { screen } from '@testing-library/react-native';
import { renderContentText } from '@/domain/documents/documentHtml';
import { getMisconceptionResponse } from '../../dev/simulation/responses';
import {
  createServicesWithPlayers,
  launchToHome,
  openAdultScreen,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { SPECIAL_NAMES } from '../support/documentBuilders';
import { createPrefixPattern } from '../support/patterns';
import { buildPlayer, library } from '../support/progressBuilders';
import { finishQuiz, startPractice } from '../support/quizDriver';

function launchWithClassmates() {
  const players = SPECIAL_NAMES.map((name, index) =>
    buildPlayer({ id: `classmate-${index}`, name }),
  );
  return launchToHome(createServicesWithPlayers(players));
}

async function openWorksheet() {
  const services = await launchToHome();
  await openAdultScreen('Progress');
  await pressControl(createPrefixPattern(library.getChapter('place-value').title));
  await pressControl('Worksheet');
  return services;
}

async function openReport() {
  const services = await launchWithClassmates();
  await openAdultScreen('Progress');
  await pressControl('Progress report');
  return services;
}

function getPreviewedQuestions() {
  const cards = screen.getAllByTestId(/^worksheet-item:/);
  return cards.map((card) => library.getQuestion(card.props.testID.split(':')[1]));
}

const countQuestions = ({ html }) => html.match(/class="question"/g).length;
const getPageTitles = ({ html }) => [...html.matchAll(/<h1>(.*?)<\/h1>/g)].map((match) => match[1]);

describe('Worksheet', () => {
  it.each([10, 20])('prints %i questions', async (questionCount) => {
    const { printing } = await openWorksheet();
    await pressControl(`${questionCount} questions`);
    await pressControl('Print');

    expect(printing.printedDocuments.map(countQuestions)).toEqual([questionCount]);
  });

  it('draws other questions on request', async () => {
    await openWorksheet();
    const firstQuestions = getPreviewedQuestions();
    await pressControl('Pick other questions');

    expect(getPreviewedQuestions()).not.toEqual(firstQuestions);
  });

  it('prints the questions that it previews', async () => {
    const { printing } = await openWorksheet();
    await pressControl('Pick other questions');
    await pressControl('Print');

    for (const { prompt } of getPreviewedQuestions()) {
      const [firstLine] = prompt.replace('Tap', 'Circle').split('\n');
      expect(printing.printedDocuments[0].html).toContain(renderContentText(firstLine));
    }
  });

  it('shares a PDF named after the chapter', async () => {
    const { printing } = await openWorksheet();
    await pressControl('Share PDF');

    expect(printing.sharedPdfs).toMatchObject([
      { fileName: 'Worksheet-Big-Numbers-to-One-Million.pdf' },
    ]);
  });

  it('prints a worksheet for a need that the child has shown', async () => {
    const { id, chapterId, title } = library.getMisconception('denominators-added');
    const getResponse = (question) => getMisconceptionResponse(question, id) ?? question.answer;
    const { printing } = await launchWithClassmates();
    await startPractice(chapterId);
    await finishQuiz(getResponse);
    await pressControl('Retry');
    await finishQuiz(getResponse);
    await pressControl('Home');
    await openAdultScreen('Progress');
    await pressControl('Needs');
    await pressControl('Worksheet');
    await pressControl('Print');

    expect(printing.printedDocuments[0].html).toContain(`This sheet works on one need: ${title}`);
  });

  it('disables both actions while one is running', async () => {
    const { printing } = await openWorksheet();
    printing.behavior = 'hang';
    await pressControl('Share PDF');

    expect(screen.getByText('Getting it ready…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Share PDF')).toBeDisabled();
    expect(screen.getByLabelText('Print')).toBeDisabled();
  });

  it.each([
    { action: 'Print', expectedMessage: /^Printing did not start/ },
    { action: 'Share PDF', expectedMessage: /^The PDF was not made/ },
  ])('shows a failure of $action until it succeeds', async ({ action, expectedMessage }) => {
    const { printing } = await openWorksheet();
    printing.behavior = 'reject';
    await pressControl(action);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    printing.behavior = 'resolve';
    await pressControl(action);
    expect(screen.queryByText(expectedMessage)).toBeNull();
  });
});

describe('Progress report', () => {
  it('prints two pages for one child', async () => {
    const { printing } = await openReport();
    await pressControl('Print');

    expect(printing.printedDocuments.map(getPageTitles)).toEqual([['Sam', 'Sam']]);
  });

  it('prints every child for the whole class', async () => {
    const { printing } = await openReport();
    await pressControl('Whole class');
    await pressControl('Print');

    expect(new Set(getPageTitles(printing.printedDocuments[0]))).toEqual(
      new Set(['&lt;b&gt;&amp;&quot;', '=1+1', 'José 🦊', 'Sam']),
    );
  });

  it.each([
    { scope: 'This child', expectedFileName: 'Report-Sam-2027-01-11.pdf' },
    { scope: 'Whole class', expectedFileName: 'Report-Class-2027-01-11.pdf' },
  ])('shares $expectedFileName for $scope', async ({ scope, expectedFileName }) => {
    const { printing } = await openReport();
    await pressControl(scope);
    await pressControl('Share PDF');

    expect(printing.sharedPdfs).toMatchObject([{ fileName: expectedFileName }]);
  });
});

describe('Gradebook', () => {
  it('shares a CSV with a heading row and a row for each of four children', async () => {
    const { files } = await openReport();
    await pressControl('Share CSV');

    expect(files.sharedFiles).toMatchObject([
      { fileName: 'Gradebook-2027-01-11.csv', mimeType: 'text/csv' },
    ]);
    expect(files.sharedFiles[0].text.split('\r\n')).toHaveLength(5);
  });

  it('shows a failure', async () => {
    const { files } = await openReport();
    files.isFailing = true;
    await pressControl('Share CSV');

    expect(screen.getByText(/^The CSV was not made/)).toBeOnTheScreen();
  });

  it('is deleted at the next launch', async () => {
    const services = await openReport();
    await pressControl('Share CSV');
    await relaunchApp(services);

    expect(services.files.sharedFiles).toEqual([]);
  });
});
