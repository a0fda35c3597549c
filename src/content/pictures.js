import pictureLoaders from '@content/generated/pictureLoaders';
import pictures from '@content/generated/pictures.json';
import { indexById } from '@/domain/collections';

const picturesById = indexById(pictures);

/** @returns {{ id, type, width, height, altText, source }} `source` is the bundled asset. */
export function getPicture(pictureId) {
  return { ...picturesById[pictureId], source: pictureLoaders[pictureId]() };
}
