import { getPolarPoint } from '../../../drawing/geometry.js';
import { ORIGIN } from '../../../geometry/points.js';

const LENGTH = 200;
const ARROW_INSET = 45;

/** `swappedKind` is the kind that children most often take this one for. */
export const STRAIGHT_FIGURES = {
  segment: {
    noun: 'line segment',
    endpointCount: 2,
    swappedKind: 'line',
    ends: 'a dot at each end',
    definition: 'A line segment stops at two endpoints.',
  },
  ray: {
    noun: 'ray',
    endpointCount: 1,
    swappedKind: 'line',
    ends: 'a dot at one end and an arrow at the other',
    definition: 'A ray starts at one endpoint and goes on forever.',
  },
  line: {
    noun: 'line',
    endpointCount: 0,
    swappedKind: 'segment',
    ends: 'an arrow at each end',
    definition: 'A line has no endpoints. It goes on forever both ways.',
  },
};

export const STRAIGHT_KINDS = Object.keys(STRAIGHT_FIGURES);

export const POINT_DIAGRAM = { strokes: [], points: [ORIGIN], description: 'a single dot' };

/** Returns the line diagram of one segment, ray or line that runs in the direction `degrees`. */
export function createStraightDiagram(kind, degrees) {
  return {
    strokes: [{ kind, start: ORIGIN, end: getPolarPoint(ORIGIN, LENGTH, degrees) }],
    description: `a straight path with ${STRAIGHT_FIGURES[kind].ends}`,
  };
}

/** Adds two named points. The first of `names` is the endpoint of a ray. */
export function createNamedStraightDiagram(kind, degrees, names) {
  const { endpointCount } = STRAIGHT_FIGURES[kind];
  const isEndpoint = (index) => index < endpointCount;
  const distances = [
    isEndpoint(0) ? 0 : ARROW_INSET,
    isEndpoint(1) ? LENGTH : LENGTH - ARROW_INSET,
  ];
  const ends = names.map((name, index) =>
    isEndpoint(index) ? `stops at ${name}` : `has an arrow past ${name}`,
  );
  return {
    ...createStraightDiagram(kind, degrees),
    points: names.map((name, index) => ({
      ...getPolarPoint(ORIGIN, distances[index], degrees),
      name,
      labelDegrees: 90,
    })),
    description: `a straight path that ${ends.join(' and ')}`,
  };
}
