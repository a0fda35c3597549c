import { renderMathTextHtml } from './mathTextHtml.js';

it.each([
  { text: '3 < 5 & <i>', expected: '3 &lt; 5 &amp; &lt;i&gt;' },
  { text: '**sum**\n□', expected: '<b>sum</b><br><span class="blank"></span>' },
  {
    text: '2 5/6',
    expected:
      '<span class="number">2<span class="fraction"><span>5</span><span>6</span></span></span>',
  },
])('renders $text as escaped HTML', ({ text, expected }) => {
  expect(renderMathTextHtml(text)).toBe(expected);
});
