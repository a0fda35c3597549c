/** The ad service of a build without a vendor. `showResultsAd` resolves to a React element or null. */
export function createEmptyAdService() {
  return { showResultsAd: async () => null };
}
