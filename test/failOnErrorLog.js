import { format } from 'node:util';

let loggedMessages = [];

beforeEach(() => {
  loggedMessages = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...values) => loggedMessages.push(format(...values)));
});

afterEach(() => {
  if (loggedMessages.length > 0) {
    throw new Error(`Unexpected console.error: ${loggedMessages[0]}`);
  }
});
