export const FULL_CONTENT_PRODUCT_ID = 'full_content';
export const AD_REMOVAL_PRODUCT_ID = 'ad_removal';

export function hasEntitlement(entitlements, productId) {
  return entitlements.some(
    (entitlement) => entitlement.productId === productId && entitlement.active,
  );
}

/** The one lock rule for every mode. `chapter` is undefined when it has left the catalog. */
export function isChapterPlayable(chapter, entitlements) {
  if (!chapter) return false;
  return chapter.free || hasEntitlement(entitlements, FULL_CONTENT_PRODUCT_ID);
}

export function getPlayableChapters(chapters, entitlements) {
  return chapters.filter((chapter) => isChapterPlayable(chapter, entitlements));
}

/** Returns the first playable chapter after `chapterId`, wrapping from the last to the first. */
export function getNextPlayableChapter(chapters, chapterId, entitlements) {
  const index = chapters.findIndex((chapter) => chapter.id === chapterId);
  const followingChapters = [...chapters.slice(index + 1), ...chapters.slice(0, index + 1)];
  return followingChapters.find((chapter) => isChapterPlayable(chapter, entitlements));
}
