// Writes the mascot, theme icons, avatars, app icons, sounds and icon font to assets/.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import wavefile from 'wavefile';
import { AVATAR_SIZE, avatars } from '../content/art/avatars/index.js';
import { buildIconFont } from '../content/art/iconFont.js';
import { MASCOT_SIZE, mascots } from '../content/art/mascot.js';
import { serializeSquare } from '../content/art/shapes.js';
import { SAMPLE_RATE, sounds } from '../content/art/sounds.js';
import { THEME_ICON_SIZE, themeIcons } from '../content/art/themeIcons.js';
import { palette } from '../content/drawing/palette.js';
import { rasterizeSvg } from '../content/drawing/rasterize.js';

const OUTPUT_DIRECTORY = 'assets';
const APP_ICON_PIXEL_WIDTH = 1024;
const APP_ICON_SIZE = 156;
/** Android's safe zone is a circle 66/108 of the icon's width, and the mascot must fit in it. */
const ADAPTIVE_ICON_SIZE = Math.ceil((MASCOT_SIZE * 108) / 66);

async function writeAsset(relativePath, contents) {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, contents);
}

async function writeDrawings(drawingsById, { directory, size, pixelWidth }) {
  for (const [id, drawing] of Object.entries(drawingsById)) {
    const png = rasterizeSvg(serializeSquare(drawing, size), { pixelWidth });
    const quantizedPng = await sharp(png).png({ palette: true, quality: 60, dither: 0 }).toBuffer();
    const webp = await sharp(quantizedPng).webp({ lossless: true, effort: 6 }).toBuffer();
    await writeAsset(`${directory}/${id}.webp`, webp);
  }
}

/** With a `background`, the PNG has no alpha channel, which the App Store requires of an icon. */
async function writeAppIcon(fileName, { size, background }) {
  const png = rasterizeSvg(serializeSquare(mascots.happy, size), {
    pixelWidth: APP_ICON_PIXEL_WIDTH,
  });
  const image = background ? sharp(png).flatten({ background }) : sharp(png);
  await writeAsset(fileName, await image.png({ palette: true, dither: 0 }).toBuffer());
}

async function writeSounds() {
  const channelCount = 1;
  for (const [name, samples] of Object.entries(sounds)) {
    // eslint-disable-next-line import/no-named-as-default-member -- Node loads the CommonJS build.
    const waveFile = new wavefile.WaveFile();
    waveFile.fromScratch(channelCount, SAMPLE_RATE, '16', samples);
    await writeAsset(`sounds/${name}.wav`, waveFile.toBuffer());
  }
}

async function writeIconFont() {
  const { fontBytes, glyphMap } = await buildIconFont();
  await writeAsset('fonts/icons.ttf', fontBytes);
  await writeAsset('fonts/icon_glyphs.json', `${JSON.stringify(glyphMap, null, 2)}\n`);
}

await writeDrawings(mascots, { directory: 'mascot', size: MASCOT_SIZE, pixelWidth: 420 });
await writeDrawings(themeIcons, { directory: 'themes', size: THEME_ICON_SIZE, pixelWidth: 216 });
await writeDrawings(avatars, { directory: 'avatars', size: AVATAR_SIZE, pixelWidth: 288 });
await writeAppIcon('icon.png', { size: APP_ICON_SIZE, background: palette.cream });
await writeAppIcon('adaptive_icon.png', { size: ADAPTIVE_ICON_SIZE });
await writeAppIcon('splash.png', { size: MASCOT_SIZE });
await writeSounds();
await writeIconFont();
