import pictures from '../../../content/generated/pictures.json';
import { buildWorksheet } from '../../../test/support/documentBuilders.js';
import { getAllQuestions, library } from '../../../test/support/progressBuilders.js';
import { indexById } from '../collections.js';
import { renderContentText } from './documentHtml.js';
import { renderWorksheetHtml } from './worksheetHtml.js';

const picturesById = indexById(
  pictures.map((picture) => ({ ...picture, dataUri: `data:${picture.id}` })),
);

function renderArticles(worksheet) {
  const [, questionPages, answerKey] = renderWorksheetHtml(worksheet, picturesById).split(
    '<article>',
  );
  return { questionPages, answerKey };
}

function renderFirstMatch(isMatch) {
  const question = getAllQuestions().find(isMatch);
  const worksheet = buildWorksheet({ chapterId: question.chapterId, questionCount: 40 });
  const items = worksheet.items.filter((item) => item.question === question);
  return renderArticles({ ...worksheet, items }).questionPages;
}

describe('renderWorksheetHtml', () => {
  it.each(library.chapters)('never says "tap" in $id', ({ id, questionCount }) => {
    const worksheet = buildWorksheet({ chapterId: id, questionCount });
    expect(
      renderWorksheetHtml(worksheet, picturesById).match(/\btap(s|ped|ping)?\b.*/i),
    ).toBeNull();
  });

  it.each([
    { unit: '$', expected: '$<span class="answer-line"></span></p>' },
    { unit: 'feet', expected: '<span class="answer-line"></span>feet</p>' },
  ])('prints the unit $unit beside the answer line', ({ unit, expected }) => {
    expect(renderFirstMatch((question) => question.unit === unit)).toContain(expected);
  });

  it('prints both the picture and the figure of a question that has both', () => {
    const html = renderFirstMatch((question) => question.imageId && question.figure);
    expect(html).toMatch(/<img src="data:[^>]+>\s*<svg width="288" height="\d+"/);
  });

  it('stacks fractions', () => {
    const html = renderFirstMatch((question) => question.prompt.includes(' 3/4 '));
    expect(html).toContain('<span class="fraction"><span>3</span><span>4</span></span>');
  });

  describe('for a need', () => {
    const misconception = library.getMisconception('denominators-added');
    const { questionPages, answerKey } = renderArticles(
      buildWorksheet({ chapterId: misconception.chapterId, misconceptionId: misconception.id }),
    );

    it('does not name the need on the pages for the child', () => {
      expect(questionPages).not.toContain(misconception.title);
    });

    it.each(['title', 'description', 'remediationActivity'])(
      'puts its %s in the answer key',
      (field) => {
        expect(answerKey).toContain(renderContentText(misconception[field]));
      },
    );
  });
});
