import { bounceCheque } from './bounceCheque';
import { clearCheque } from './clearCheque';
import { correctCheque } from './correctCheque';
import { correctEntry } from './correctEntry';
import { createCheque } from './createCheque';
import { createCustomer } from './createCustomer';
import { createEntry } from './createEntry';
import { enableAllReminders } from './enableAllReminders';
import { mergeCustomers } from './mergeCustomers';
import { recordReminder } from './recordReminder';
import { undoEntry } from './undoEntry';
import { updateCheque } from './updateCheque';
import { updateCustomer } from './updateCustomer';

/** Every kind of write, by its `kind`. */
export const WRITE_KINDS = {
  createCustomer,
  updateCustomer,
  recordReminder,
  enableAllReminders,
  mergeCustomers,
  createEntry,
  correctEntry,
  undoEntry,
  createCheque,
  updateCheque,
  correctCheque,
  clearCheque,
  bounceCheque,
};
