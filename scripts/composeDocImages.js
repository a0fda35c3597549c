// Joins the phone captures of `npm run screenshots` into the pictures that the docs show.
import sharp from 'sharp';

const SCREEN_WIDTH = 468;
const SCREEN_NAMES_BY_IMAGE = {
  overview: ['home', 'lesson', 'quiz-fraction-explanation', 'progress-needs'],
  practice: ['chapter-list', 'quiz-tapFigure', 'quiz-blackboard', 'results'],
  needs: ['check-up-results', 'progress-overview', 'progress-needs', 'worksheet'],
  classroom: ['add-several-preview', 'class', 'class-groups', 'import-preview'],
};

function loadScreen(screenName) {
  return sharp(`output/screenshots/phone/${screenName}.png`)
    .resize(SCREEN_WIDTH)
    .extend({ top: 12, bottom: 12, left: 8, right: 8, background: '#55442a' })
    .toBuffer();
}

for (const [imageName, screenNames] of Object.entries(SCREEN_NAMES_BY_IMAGE)) {
  const screens = await Promise.all(screenNames.map(loadScreen));
  await sharp(screens, { join: { across: screens.length } })
    .webp()
    .toFile(`docs/images/${imageName}.webp`);
}
