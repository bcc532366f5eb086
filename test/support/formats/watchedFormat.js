// models/storedFormat, noting which of its callers have read something.
import { relative } from 'node:path';

const actual = jest.requireActual('../../../models/storedFormat');

const filesByCaller = new Map();

export function storedFormat(...args) {
  const [caller, file] = new Error().stack.split('\n')[2].match(/(\/.*):\d+:\d+/);
  const format = actual.storedFormat(...args);
  return {
    ...format,
    parse(text) {
      const record = format.parse(text);
      if (record) filesByCaller.set(caller, relative('.', file));
      return record;
    },
  };
}

export const formatsThatRead = () => [...filesByCaller.values()].sort();
