import { expect, test } from 'vitest';

import { APP_QUERIES } from '../../server/src/features/queries';
import { memoryDatabase } from '../stand-in/database';
import { emptyTables } from '../stand-in/tables';

const methodNames = (methods) =>
  Object.getOwnPropertyNames(methods)
    .filter((name) => name !== 'constructor')
    .sort();

test("the stand-in has a twin of each query behind the app's routes, and no other", () => {
  const real = Object.entries(APP_QUERIES).map(([name, { prototype }]) => [
    name,
    methodNames(prototype),
  ]);
  const twins = Object.entries(memoryDatabase(emptyTables()))
    .filter(([, store]) => typeof store === 'object')
    .map(([name, store]) => [name, methodNames(store)]);
  expect(Object.fromEntries(twins)).toEqual(Object.fromEntries(real));
});
