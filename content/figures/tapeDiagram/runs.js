/** Groups neighboring segments that have the same `getKey(segment)`. */
export function splitIntoRuns(segments, getKey) {
  const runs = [];
  for (const segment of segments) {
    const run = runs.at(-1);
    if (run && getKey(run[0]) === getKey(segment)) run.push(segment);
    else runs.push([segment]);
  }
  return runs;
}
