import Papa from 'papaparse';
import {
  buildChapterSummary,
  buildBankNeed,
  buildReport,
} from '../../../test/support/documentBuilders.js';
import { library } from '../../../test/support/progressBuilders.js';
import { formatGradebookCsv } from './gradebook.js';

function getRow(playerOverrides) {
  const csv = formatGradebookCsv([buildReport(playerOverrides)], library);
  return Papa.parse(csv, { header: true }).data[0];
}

describe('formatGradebookCsv', () => {
  it.each([
    { name: '<b>&"', expectedCell: '<b>&"' },
    { name: '=1+1', expectedCell: "'=1+1" },
    { name: 'José 🦊', expectedCell: 'José 🦊' },
    { name: 'Lee, Sam', expectedCell: 'Lee, Sam' },
  ])('writes the name $name as text', ({ name, expectedCell }) => {
    expect(getRow({ name }).Name).toBe(expectedCell);
  });

  it('puts each figure under its heading', () => {
    const summary = buildChapterSummary({ correctCount: 20, triedCount: 30 });
    const row = getRow({
      chapterSummaries: { 'fraction-addition-subtraction': summary },
      needs: [buildBankNeed('denominators-added')],
    });

    expect(row).toMatchObject({
      'Last played': '2027-01-10',
      'Quizzes finished': '4',
      'Questions tried': '30',
      'Questions right': '20',
      Stars: '2',
      'Overall mastery %': '1',
      'Fractions and Decimals mastery %': '3',
      '4.NF.B.3a mastery %': '50',
      Needs: library.getMisconception('denominators-added').title,
    });
  });

  it('leaves the cell of a standard empty until it is started', () => {
    expect(getRow()['4.G.A.1 mastery %']).toBe('');
  });
});
