import { groupBy } from '../../../src/domain/collections.js';
import { formatCount } from '../../../src/domain/numberFormat.js';
import { formatList } from '../../authoring/wording.js';

function describeShape({ wholes, partWidths, scale = 1 }) {
  const noun = scale < 1 ? 'shorter bar' : 'bar';
  const subject = wholes.length === 1 ? `a ${noun}` : `${wholes.length} ${noun}s, each`;
  const partCount = wholes[0].length;
  return partWidths
    ? `${subject} cut into ${partCount} parts whose widths are ${formatList(partWidths)}`
    : `${subject} cut into ${formatCount(partCount, 'equal part')}`;
}

function describeShading(wholes) {
  const getFilledParts = (parts) => parts.filter((part) => part.pattern);
  const groups = [...groupBy(getFilledParts(wholes.flat()), (part) => part.pattern)];
  if (groups.length === 0) return 'no parts shaded';
  if (groups.length === 1 && wholes.length > 1) {
    if (wholes.at(-1).every((part) => part.pattern)) return 'all parts shaded';
    const lastParts = formatCount(getFilledParts(wholes.at(-1)).length, 'part');
    return `${formatCount(wholes.length - 1, 'full bar')} and ${lastParts} of the last bar shaded`;
  }
  return formatList(
    groups.map(([pattern, parts]) => `${formatCount(parts.length, 'part')} ${pattern}`),
  );
}

/** Describes a bar, with its `wholes`, by its part counts and never by the fraction that it shows. */
export function describeBar(bar) {
  const { wholes, groupSizes = [], crossedOutCount = 0, subdivisionCount = 1 } = bar;
  // Patterns repeat after three groups, so a count per pattern would merge groups.
  const shading =
    groupSizes.length > 3
      ? `shaded groups of ${formatList(groupSizes)} parts`
      : describeShading(wholes);
  return [
    `${describeShape(bar)}, with ${shading}${bar.partWidths ? ' at the left end' : ''}`,
    bar.hasPartLabels && `each part is labeled 1/${bar.denominator}`,
    crossedOutCount > 0 && `crosses mark ${formatCount(crossedOutCount, 'shaded part')}`,
    subdivisionCount > 1 && `dashed lines cut every part into ${subdivisionCount} smaller parts`,
  ]
    .filter(Boolean)
    .join('; ');
}
