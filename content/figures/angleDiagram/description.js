import { sumBy } from '../../../src/domain/collections.js';

const OPENINGS = [
  { maxDegrees: 39, phrase: 'less than half as wide as a square corner' },
  { maxDegrees: 50, phrase: 'about half as wide as a square corner' },
  { maxDegrees: 89, phrase: 'most of the way to a square corner' },
  { maxDegrees: 90, phrase: 'to a marked square corner' },
  { maxDegrees: 125, phrase: 'a little wider than a square corner' },
  { maxDegrees: 179, phrase: 'much wider than a square corner' },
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

/** Returns a noun phrase for alt text. It gives a measure only where the diagram prints one. */
export function describeAngle({ parts, pointNames, wedgeDegrees }) {
  const totalDegrees = sumBy(parts, ({ degrees }) => degrees);
  if (wedgeDegrees) return `an angle filled with ${totalDegrees / wedgeDegrees} equal wedges`;
  const { phrase } = OPENINGS.find(({ maxDegrees }) => totalDegrees <= maxDegrees);
  const opening = `an angle that opens ${phrase}`;
  if (parts.length === 1) return parts[0].label ? `an angle labeled ${parts[0].label}` : opening;
  const descriptions = parts.map((part, index) => describePart(part, index, pointNames));
  return `${opening}, split into ${descriptions.join(' and ')}`;
}
