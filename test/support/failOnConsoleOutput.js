import { format } from 'node:util';

// React Navigation's drawer triggers this React Native warning when it is imported.
const DRAWER_WARNING = 'InteractionManager has been deprecated';

const messages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...values) => messages.push(new Error(format(...values)).stack);
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0).filter((text) => !text.includes(DRAWER_WARNING));
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n'));
});
