import { palette } from '../../drawing/palette.js';
import { drawDot } from '../shapes.js';
import { cat, chick, cow, dog, mouse, pig, rabbit } from './domesticAnimals.js';
import { alien, dragon, robot, unicorn } from './fantasyCreatures.js';
import { bear, fox, frog, owl, raccoon } from './forestAnimals.js';
import { elephant, koala, lion, monkey, octopus, panda, penguin, tiger } from './zooAnimals.js';

export const AVATAR_SIZE = 96;

function drawAvatar(face, tint) {
  return [drawDot({ radius: AVATAR_SIZE / 2 }, tint), face];
}

/** Keyed by avatar id. Each drawing is centered on the origin. */
export const avatars = {
  fox: drawAvatar(fox, palette.lightOrange),
  frog: drawAvatar(frog, palette.lightGreen),
  bear: drawAvatar(bear, palette.lightBlue),
  cat: drawAvatar(cat, palette.lightPurple),
  dog: drawAvatar(dog, palette.lightTeal),
  rabbit: drawAvatar(rabbit, palette.lightPurple),
  panda: drawAvatar(panda, palette.lightGreen),
  owl: drawAvatar(owl, palette.lightYellow),
  lion: drawAvatar(lion, palette.lightTeal),
  tiger: drawAvatar(tiger, palette.lightYellow),
  koala: drawAvatar(koala, palette.lightGreen),
  pig: drawAvatar(pig, palette.lightBlue),
  monkey: drawAvatar(monkey, palette.lightYellow),
  penguin: drawAvatar(penguin, palette.lightBlue),
  mouse: drawAvatar(mouse, palette.lightTeal),
  elephant: drawAvatar(elephant, palette.lightOrange),
  chick: drawAvatar(chick, palette.lightBlue),
  cow: drawAvatar(cow, palette.lightGreen),
  raccoon: drawAvatar(raccoon, palette.lightOrange),
  unicorn: drawAvatar(unicorn, palette.lightTeal),
  dragon: drawAvatar(dragon, palette.lightYellow),
  octopus: drawAvatar(octopus, palette.lightBlue),
  robot: drawAvatar(robot, palette.lightOrange),
  alien: drawAvatar(alien, palette.lightPurple),
};
