import { sumBy } from '../../../src/domain/collections.js';
import { formatList } from '../../authoring/wording.js';

const OPENINGS = [
  { maxDegrees: 39, phrase: 'less than half as wide as a square corner' },
  { maxDegrees: 50, phrase: 'about half as wide as a square corner' },
  { maxDegrees: 64, phrase: 'a little more than half as wide as a square corner' },
  { maxDegrees: 89, phrase: 'most of the way to a square corner' },
  { maxDegrees: 90, phrase: 'to a marked square corner' },
  { maxDegrees: 125, phrase: 'a little wider than a square corner' },
  { maxDegrees: 154, phrase: 'much wider than a square corner' },
  { maxDegrees: 179, phrase: 'almost to a straight line' },
  { maxDegrees: 180, phrase: 'to a straight line' },
  { maxDegrees: 359, phrase: 'past a straight line' },
  { maxDegrees: 360, phrase: 'all the way around a point' },
];

function describePart({ label }, index, pointNames) {
  const name = pointNames
    ? `angle ${pointNames.rays[index]}${pointNames.vertex}${pointNames.rays[index + 1]}`
    : 'a part';
  return label === '?' ? `${name} with a question mark` : `${name} labeled ${label}`;
}

function describeOpening(totalDegrees, wedgeDegrees) {
  if (wedgeDegrees) return `is filled with ${totalDegrees / wedgeDegrees} equal wedges`;
  return `opens ${OPENINGS.find(({ maxDegrees }) => totalDegrees <= maxDegrees).phrase}`;
}

/** Returns a noun phrase for alt text. It gives a measure only where the diagram prints one. */
export function describeAngle({ parts, pointNames, wedgeDegrees, rayAdjective }) {
  if (parts.length === 1 && parts[0].label) return `an angle labeled ${parts[0].label}`;
  const totalDegrees = sumBy(parts, ({ degrees }) => degrees);
  const opening = `an angle that ${describeOpening(totalDegrees, wedgeDegrees)}`;
  if (parts.length > 1) {
    const descriptions = parts.map((part, index) => describePart(part, index, pointNames));
    return `${opening}, split into ${formatList(descriptions)}`;
  }
  if (pointNames) {
    return `${opening}, with rays from ${pointNames.vertex} through ${formatList(pointNames.rays)}`;
  }
  return rayAdjective ? `${opening}, drawn with ${rayAdjective} rays` : opening;
}
