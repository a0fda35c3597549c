export const mascotImages = {
  happy: require('@assets/mascot/happy.webp'),
  cheering: require('@assets/mascot/cheering.webp'),
  thinking: require('@assets/mascot/thinking.webp'),
};

export const themeImages = {
  'numbers-operations': require('@assets/themes/numbers-operations.webp'),
  'measurement-data': require('@assets/themes/measurement-data.webp'),
  'graphs-statistics': require('@assets/themes/graphs-statistics.webp'),
  'fractions-decimals': require('@assets/themes/fractions-decimals.webp'),
  geometry: require('@assets/themes/geometry.webp'),
};

export const avatarImages = {
  fox: require('@assets/avatars/fox.webp'),
  frog: require('@assets/avatars/frog.webp'),
  bear: require('@assets/avatars/bear.webp'),
  cat: require('@assets/avatars/cat.webp'),
  dog: require('@assets/avatars/dog.webp'),
  rabbit: require('@assets/avatars/rabbit.webp'),
  panda: require('@assets/avatars/panda.webp'),
  owl: require('@assets/avatars/owl.webp'),
  lion: require('@assets/avatars/lion.webp'),
  tiger: require('@assets/avatars/tiger.webp'),
  koala: require('@assets/avatars/koala.webp'),
  pig: require('@assets/avatars/pig.webp'),
  monkey: require('@assets/avatars/monkey.webp'),
  penguin: require('@assets/avatars/penguin.webp'),
  mouse: require('@assets/avatars/mouse.webp'),
  elephant: require('@assets/avatars/elephant.webp'),
  chick: require('@assets/avatars/chick.webp'),
  cow: require('@assets/avatars/cow.webp'),
  raccoon: require('@assets/avatars/raccoon.webp'),
  unicorn: require('@assets/avatars/unicorn.webp'),
  dragon: require('@assets/avatars/dragon.webp'),
  octopus: require('@assets/avatars/octopus.webp'),
  robot: require('@assets/avatars/robot.webp'),
  alien: require('@assets/avatars/alien.webp'),
};
