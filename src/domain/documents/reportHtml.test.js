import {
  buildLongestReport,
  buildBankNeed,
  buildReport,
} from '../../../test/support/documentBuilders.js';
import { library } from '../../../test/support/progressBuilders.js';
import { renderContentText } from './documentHtml.js';
import { renderReportHtml } from './reportHtml.js';

const misconception = library.getMisconception('denominators-added');

const renderReport = (report) => renderReportHtml([report], new Date(2027, 0, 11));

describe('renderReportHtml', () => {
  it('escapes the name', () => {
    expect(renderReport(buildReport({ name: '<b>&"' }))).toContain('<h1>&lt;b&gt;&amp;&quot;</h1>');
  });

  it('says that a new player has too few answers to show a need', () => {
    expect(renderReport(buildReport())).toContain('There are not enough answers yet.');
  });

  it('gives the activity for an active need', () => {
    expect(renderReport(buildReport({ needs: [buildBankNeed(misconception.id)] }))).toContain(
      renderContentText(misconception.remediationActivity),
    );
  });

  it('names a resolved need as fixed', () => {
    expect(
      renderReport(buildReport({ needs: [buildBankNeed(misconception.id, 'resolved')] })),
    ).toContain(`<b>Already fixed:</b> ${misconception.title}`);
  });

  it('counts the needs that it has no room for', () => {
    expect(renderReport(buildLongestReport())).toContain('and 23 more in the app');
  });
});
