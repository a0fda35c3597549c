import { renderContentText } from './documentHtml.js';

describe('renderContentText', () => {
  it('joins a short expression with no-break spaces', () => {
    expect(renderContentText('What is 47 × 58?')).toBe('What is 47\u00a0×\u00a058?');
  });

  it('lets a long expression wrap', () => {
    const expression = '300,000 + 40,000 + 5,000 + 600';
    expect(renderContentText(expression)).toBe(expression);
  });

  it('keeps the whole part of each mixed number with its fraction', () => {
    expect(renderContentText('1 1/4 + 2 3/4').match(/class="number">\d/g)).toHaveLength(2);
  });
});
