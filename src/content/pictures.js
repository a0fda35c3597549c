import pictureLoaders from '@content/generated/pictureLoaders';
import pictures from '@content/generated/pictures.json';

/** @returns {{ id, type, width, height, altText, source }} `source` is the bundled asset. */
export function getPicture(pictureId) {
  const picture = pictures.find(({ id }) => id === pictureId);
  return { ...picture, source: pictureLoaders[pictureId]() };
}
