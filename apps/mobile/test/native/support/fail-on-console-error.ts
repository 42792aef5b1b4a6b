import { format } from 'node:util';

// Jest's views have no layout or native handle, and a real server responds outside `act`.
const jestOnlyMessage = /scrollable node handle|No unused container|not wrapped in act/;

const errorMessages = [];

const { warn } = console;
console.warn = (...args) => {
  if (!jestOnlyMessage.test(format(...args))) warn(...args);
};
console.error = (...args) => {
  if (!jestOnlyMessage.test(format(...args))) errorMessages.push(format(...args));
};

afterEach(() => {
  expect(errorMessages.splice(0)).toEqual([]);
});
