import { bounceCheque } from './bounceCheque';
import { clearCheque } from './clearCheque';
import { createCheque } from './createCheque';
import { createCustomer } from './createCustomer';
import { createEntry } from './createEntry';
import { undoEntry } from './undoEntry';
import { updateCustomer } from './updateCustomer';

/** Every kind of write, by its `kind`. */
export const WRITE_KINDS = {
  createCustomer,
  updateCustomer,
  createEntry,
  undoEntry,
  createCheque,
  clearCheque,
  bounceCheque,
};
