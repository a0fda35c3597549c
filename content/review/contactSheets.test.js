import sharp from 'sharp';
import { createRange } from '../../src/domain/collections.js';
import { sampleIllustration } from '../../test/support/sampleChapter.js';
import { renderContactSheets } from './contactSheets.js';

describe('renderContactSheets', () => {
  it('starts a second sheet before the first exceeds 1500 px', async () => {
    const entries = createRange(32).map(() => ({
      caption: 'Caption',
      picture: sampleIllustration,
    }));
    const sheets = await renderContactSheets(entries);
    const { width, height } = await sharp(sheets[0]).metadata();
    expect(sheets).toHaveLength(2);
    expect(Math.max(width, height)).toBeLessThanOrEqual(1500);
  });
});
