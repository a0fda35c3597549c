/**
 * @typedef {object} Situation A story about `items` that go into equal groups.
 * @property {string} group The singular noun of one group, and `groups` its plural.
 * @property {number[]} groupSizes The believable divisors.
 * @property {(total: number, size: number) => string} formatStory
 * @property {{ roundUp: string, roundDown: string, remainder: string, shortfall: string }} questions
 *   One question for each way to use the remainder.
 */

/** @type {Situation[]} */
export const SITUATIONS = [
  {
    items: 'campers',
    group: 'tent',
    groups: 'tents',
    groupSizes: [4, 5, 6],
    formatStory: (total, size) =>
      `A camp has ${total} campers. They fill one tent at a time, and each tent holds ${size} campers.`,
    questions: {
      roundUp: 'How many tents do they need for everyone?',
      roundDown: 'How many tents are completely full?',
      remainder: 'How many campers are in the last tent?',
      shortfall: 'How many more campers could fit in the last tent?',
    },
  },
  {
    items: 'muffins',
    group: 'box',
    groups: 'boxes',
    groupSizes: [4, 6, 8],
    formatStory: (total, size) =>
      `A baker has ${total} muffins. She fills boxes that hold ${size} muffins each.`,
    questions: {
      roundUp: 'How many boxes does it take to hold every muffin?',
      roundDown: 'How many full boxes can she sell?',
      remainder: 'How many muffins are not in a full box?',
      shortfall: 'How many more muffins would fill one more box?',
    },
  },
  {
    items: 'students',
    group: 'van',
    groups: 'vans',
    groupSizes: [6, 7, 8],
    formatStory: (total, size) =>
      `A school takes ${total} students to the zoo. They fill one van at a time, and each van seats ${size} students.`,
    questions: {
      roundUp: 'How many vans are needed so that all can go?',
      roundDown: 'How many vans have no empty seats?',
      remainder: 'How many students ride in the last van?',
      shortfall: 'How many more students could ride in the last van?',
    },
  },
  {
    items: 'photos',
    group: 'page',
    groups: 'pages',
    groupSizes: [4, 6, 9],
    formatStory: (total, size) =>
      `You put ${total} photos in an album. You fill each page with ${size} photos before you start the next.`,
    questions: {
      roundUp: 'How many pages do you use for all the photos?',
      roundDown: 'How many pages do you fill completely?',
      remainder: 'How many photos are on the last page you use?',
      shortfall: 'How many more photos fit on the last page you use?',
    },
  },
  {
    items: 'riders',
    group: 'raft',
    groups: 'rafts',
    groupSizes: [5, 6, 8],
    formatStory: (total, size) =>
      `At a water park, ${total} riders fill rafts one by one. Each raft holds ${size} riders.`,
    questions: {
      roundUp: 'How many rafts does it take to carry everyone?',
      roundDown: 'How many rafts leave with every seat taken?',
      remainder: 'How many riders are on the last raft?',
      shortfall: 'How many more riders could join the last raft?',
    },
  },
  {
    items: 'plants',
    group: 'row',
    groups: 'rows',
    groupSizes: [5, 7, 9],
    formatStory: (total, size) =>
      `A gardener has ${total} tomato plants. He fills one row at a time, with ${size} plants in a row.`,
    questions: {
      roundUp: 'How many rows does he need for all the plants?',
      roundDown: 'How many complete rows can he make?',
      remainder: 'How many plants end up in the short row?',
      shortfall: 'How many more plants would finish the short row?',
    },
  },
  {
    items: 'guests',
    group: 'table',
    groups: 'tables',
    groupSizes: [6, 8, 9],
    formatStory: (total, size) =>
      `A wedding has ${total} guests. They fill one table at a time, and each table seats ${size}.`,
    questions: {
      roundUp: 'How many tables are needed so nobody has to stand?',
      roundDown: 'How many tables have a guest in every chair?',
      remainder: 'How many guests sit at the last table?',
      shortfall: 'How many more guests could sit at the last table?',
    },
  },
  {
    items: 'books',
    group: 'bag',
    groups: 'bags',
    groupSizes: [5, 7, 9],
    formatStory: (total, size) =>
      `A librarian packs ${total} books for a sale. He fills bags that hold ${size} books each.`,
    questions: {
      roundUp: 'How many bags does he need to pack every book?',
      roundDown: 'How many bags can he fill all the way?',
      remainder: 'How many books go in the last bag?',
      shortfall: 'How many more books would fit in the last bag?',
    },
  },
  {
    items: 'skiers',
    group: 'cable car',
    groups: 'cable cars',
    groupSizes: [4, 6, 8],
    formatStory: (total, size) =>
      `At a ski resort, ${total} skiers fill cable cars one by one. Each cable car holds ${size} skiers.`,
    questions: {
      roundUp: 'How many cable cars are needed to carry them all?',
      roundDown: 'How many cable cars go up with no room to spare?',
      remainder: 'How many skiers go up in the last cable car?',
      shortfall: 'How many more skiers could fit in the last cable car?',
    },
  },
  {
    items: 'dumplings',
    group: 'basket',
    groups: 'baskets',
    groupSizes: [6, 8, 9],
    formatStory: (total, size) =>
      `A cook folds ${total} dumplings. She fills steamer baskets that hold ${size} dumplings each.`,
    questions: {
      roundUp: 'How many baskets does she need to steam them all?',
      roundDown: 'How many baskets can she fill completely?',
      remainder: 'How many dumplings end up in the last basket?',
      shortfall: 'How many more dumplings would fill the last basket?',
    },
  },
  {
    items: 'pumpkins',
    group: 'crate',
    groups: 'crates',
    groupSizes: [4, 5, 7],
    formatStory: (total, size) =>
      `A farmer picks ${total} pumpkins. He fills one crate at a time, with ${size} pumpkins in a crate.`,
    questions: {
      roundUp: 'How many crates does he need to hold all the pumpkins?',
      roundDown: 'How many full crates can he take to market?',
      remainder: 'How many pumpkins are in the partly filled crate?',
      shortfall: 'How many more pumpkins would fill the last crate?',
    },
  },
];
