import { readFileSync } from 'node:fs';
import { PDFExtract } from 'pdf.js-extract';
import pictures from '../../content/generated/pictures.json';
import { createRange, indexById, sumBy } from '../../src/domain/collections.js';
import { addPageRule, PAGE_MARGIN, PAGE_SIZE } from '../../src/domain/documents/documentHtml.js';
import { renderReportHtml } from '../../src/domain/documents/reportHtml.js';
import { renderWorksheetHtml } from '../../src/domain/documents/worksheetHtml.js';
import {
  buildLongestReport,
  buildReport,
  buildWorksheet,
  SPECIAL_NAMES,
} from '../support/documentBuilders.js';
import { createPrefixPattern } from '../support/patterns.js';
import { library } from '../support/progressBuilders.js';
import { DEVICES } from './browserSession.js';
import { openAdultScreen, openPlayer, tapControl } from './pageDriver.js';
import { setUpBrowserSession } from './setUpBrowserSession.js';
import { getPlayerEntries } from './tour/tourStorage.js';

const PIXELS_PER_POINT = 4 / 3;
const PRINTABLE_WIDTH = (PAGE_SIZE.width - 2 * PAGE_MARGIN) * PIXELS_PER_POINT;
const REPORT_DATE = new Date(2027, 0, 11);
// Allows for a phone whose font or print scale is larger than Chromium's.
const ENLARGED_SCALE = 1.07;

// Prints a marker at each end of every question, without changing the layout.
const QUESTION_MARKER_CSS = `
.question { position: relative; }
.question::before { content: 'QSTART'; position: absolute; top: 0; }
.question::after { content: 'QEND'; position: absolute; bottom: 0; }
`;

/** An empty picture of the same size gives the same layout. */
function addEmptyDataUri(picture) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${picture.width}" height="${picture.height}"/>`;
  return { ...picture, dataUri: `data:image/svg+xml,${encodeURIComponent(svg)}` };
}

const picturesById = indexById(pictures.map(addEmptyDataUri));
const session = setUpBrowserSession();

/** Returns the text of each page of the PDF, without spaces. */
async function printPageTexts(page, options) {
  const pdf = await page.pdf({ preferCSSPageSize: true, ...options });
  const { pages } = await new PDFExtract().extractBuffer(pdf);
  return pages.map(({ content }) => content.map((item) => item.str.replace(/\s/g, '')).join(''));
}

async function countQuestionMarkers(page) {
  await page.addStyleTag({ content: QUESTION_MARKER_CSS });
  const pageTexts = await printPageTexts(page);
  const countPerPage = (marker) => pageTexts.map((text) => text.split(marker).length - 1);
  return { startCounts: countPerPage('QSTART'), endCounts: countPerPage('QEND') };
}

// Runs in the page.
function findOverflowingTexts() {
  function isOutside(element, container) {
    const inner = element.getBoundingClientRect();
    const outer = container.getBoundingClientRect();
    return inner.left < outer.left - 1 || inner.right > outer.right + 1;
  }
  const boxes = [...document.querySelectorAll('body, .question-body, td, .mistake > span')];
  const labels = [...document.querySelectorAll('svg text')];
  return [
    ...boxes.filter((box) => box.scrollWidth > box.clientWidth + 1),
    ...labels.filter((label) => isOutside(label, label.closest('svg'))),
  ].map((element) => element.textContent.trim());
}

describe('a printed document', () => {
  let page;

  beforeAll(async () => {
    page = await session.createPage(DEVICES.tablet);
  });

  function showWorksheet(request) {
    return page.setContent(addPageRule(renderWorksheetHtml(buildWorksheet(request), picturesById)));
  }

  async function printReports(reports, options) {
    await page.setContent(addPageRule(renderReportHtml(reports, REPORT_DATE)));
    return printPageTexts(page, options);
  }

  describe.each(library.chapters)('with every question of $id', ({ id, questionCount }) => {
    beforeEach(() => showWorksheet({ chapterId: id, questionCount }));

    it('splits no question across pages', async () => {
      const { startCounts, endCounts } = await countQuestionMarkers(page);

      expect(sumBy(startCounts)).toBe(questionCount);
      expect(endCounts).toEqual(startCounts);
    });

    it('keeps everything inside its column', async () => {
      await page.addStyleTag({ content: `body { width: ${PRINTABLE_WIDTH}px; }` });

      expect(await page.evaluate(findOverflowingTexts)).toEqual([]);
    });
  });

  it('has unequal marker counts when a question is split', async () => {
    await showWorksheet({ chapterId: 'place-value' });
    await page.addStyleTag({ content: '.question { height: 15in; }' });
    const { startCounts, endCounts } = await countQuestionMarkers(page);

    expect(endCounts).not.toEqual(startCounts);
  });

  it('starts the answer key on its own page', async () => {
    await showWorksheet({ chapterId: 'place-value' });

    expect((await printPageTexts(page)).at(-1)).toMatch(/^FOURLEAFMATH·ANSWERKEY/);
  });

  it('gives each child two pages, whichever of 30 needs come first', async () => {
    const report = buildLongestReport();
    const needs = [...report.activeNeeds, ...report.resolvedNeeds];
    const reports = createRange(needs.length).map((offset) => ({
      ...report,
      activeNeeds: [...needs, ...needs].slice(offset, offset + 30),
    }));

    expect((await printReports(reports, { scale: ENLARGED_SCALE })).length).toBe(
      2 * reports.length,
    );
  });

  it.each(SPECIAL_NAMES)('shows the name %s as typed on both report pages', async (name) => {
    const expectedText = expect.stringContaining(`PROGRESSREPORT${name.replace(' ', '')}Fourth`);

    expect(await printReports([buildReport({ name })])).toEqual([expectedText, expectedText]);
  });
});

describe('the browser preview', () => {
  async function openProgress() {
    const page = await session.openPage(DEVICES.phone, getPlayerEntries());
    await openPlayer(page, 'Sam');
    await openAdultScreen(page, 'Progress');
    return page;
  }

  it('embeds the bundled pictures in a worksheet', async () => {
    const page = await openProgress();
    await tapControl(page, createPrefixPattern(library.getChapter('place-value').title));
    await tapControl(page, 'Worksheet');
    await tapControl(page, 'Print');
    const image = page.frameLocator('#print-frame').locator('img').first();

    expect(await image.getAttribute('src')).toMatch(/^data:image\/webp;base64,/);
    await expect(image.evaluate((element) => element.decode())).resolves.toBeUndefined();
  });

  it('downloads the gradebook', async () => {
    const page = await openProgress();
    await tapControl(page, 'Progress report');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tapControl(page, 'Share CSV'),
    ]);

    expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\ufeffName,.*\r\nSam,/);
  });
});
