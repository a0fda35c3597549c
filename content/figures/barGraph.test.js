import { findSvgElements } from '../../test/support/svgElements.js';
import { drawBarGraph } from './barGraph.js';

const graph = {
  title: 'Pets',
  axisTitle: 'Votes',
  scaleStep: 10,
  axisMax: 60,
  bars: [
    { label: 'Dogs', value: 50 },
    { label: 'Cats', value: 25 },
  ],
};

describe('drawBarGraph', () => {
  describe.each([
    { orientation: 'vertical', dimension: 'height' },
    { orientation: 'horizontal', dimension: 'width' },
  ])('when orientation is $orientation', ({ orientation, dimension }) => {
    it('draws bars in proportion to their values', () => {
      const [dogs, cats] = findSvgElements(drawBarGraph({ ...graph, orientation }).svg, 'rect');
      expect(dogs[dimension]).toBe(2 * cats[dimension]);
    });

    it('names each region after its bar', () => {
      expect(drawBarGraph({ ...graph, orientation, isTappable: true }).regions).toMatchObject([
        { id: 'Dogs', label: 'Dogs bar' },
        { id: 'Cats', label: 'Cats bar' },
      ]);
    });
  });

  it('has no regions by default', () => {
    expect(drawBarGraph(graph).regions).toEqual([]);
  });

  it('describes bars in steps', () => {
    expect(drawBarGraph(graph).altText).toContain('Dogs: 5 steps. Cats: 2 steps and half a step.');
  });

  it('numbers the scale at labelInterval', () => {
    const { svg } = drawBarGraph({ ...graph, labelInterval: 2 });
    expect(svg.match(/(?<=>)\d+(?=<)/g)).toEqual(['0', '20', '40', '60']);
  });

  it('omits a hidden bar', () => {
    const bars = [{ label: 'Dogs', value: 50, isHidden: true }];
    expect(findSvgElements(drawBarGraph({ ...graph, bars }).svg, 'rect')).toEqual([]);
  });

  it.each([{ value: 23 }, { value: 70 }])('rejects the unreadable value $value', ({ value }) => {
    expect(() => drawBarGraph({ ...graph, bars: [{ label: 'Dogs', value }] })).toThrow(
      `bar value must be a multiple of 5 up to 60, received ${value}`,
    );
  });
});
