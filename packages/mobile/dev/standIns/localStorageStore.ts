import type { KeyValueStore } from '../../src/services/services';

/** Turns an exception, such as a full quota, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise(resolve => resolve(operation()));
}

export const localStorageStore: KeyValueStore = {
  getItem: key => runAsync(() => localStorage.getItem(key)),
  setItem: (key, value) => runAsync(() => localStorage.setItem(key, value)),
  removeMany: keys =>
    runAsync(() => keys.forEach(key => localStorage.removeItem(key))),
  getAllKeys: () => runAsync(() => Object.keys(localStorage)),
};
