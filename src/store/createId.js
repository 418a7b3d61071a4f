import { nanoid } from '@reduxjs/toolkit';

// 72 random bits. Ids are kept short because every lap row repeats them.
const ID_LENGTH = 12;

export function createId() {
  return nanoid(ID_LENGTH);
}
