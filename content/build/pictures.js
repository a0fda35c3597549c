import { hash } from 'node:crypto';

/**
 * Turns a drawn figure or scene into a picture with an id. The id also hashes the alt text, because
 * a lesson may describe the same drawing in words that would answer a question.
 */
export function createPicture({ type, width, height, altText, svg }) {
  const typeName = type.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const svgHash = hash('sha256', svg).slice(0, 10);
  const altTextHash = hash('sha256', altText).slice(0, 4);
  return { id: `${typeName}_${svgHash}_${altTextHash}`, type, width, height, altText, svg };
}
