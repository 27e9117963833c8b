table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

tbody tr {
  border-top: 1px solid var(--divider);
  break-inside: avoid;
}

th,
td {
  padding: 0.5rem;
  text-align: start;
  vertical-align: baseline;
}

b,
th,
.amount {
  font-weight: 600;
}

thead {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.date,
.amount,
.balance {
  width: 8rem;
  white-space: nowrap;
}

/* Decimal points line up at the right in every language. */
.amount,
.balance {
  text-align: right;
}

.details b {
  margin-inline-end: 0.25rem;
}

.note {
  white-space: pre-line;
}

.badge,
.label {
  display: none;
}

.debt {
  --tint: var(--debt-tint);
  color: var(--debt);
}

.payment {
  --tint: var(--brand-tint);
  color: var(--brand);
}

.cheque {
  --tint: var(--cheque-tint);
  color: var(--cheque);
}

.adjustment {
  --tint: var(--input-fill);
  color: var(--text-secondary);
}

.subtotal {
  background: var(--input-fill);
  print-color-adjust: exact;
}

.empty {
  padding-block: 1.5rem;
  color: var(--text-secondary);
  text-align: center;
}

/* On a phone, a table row takes the shape of a history row of the app. */
@media screen and (max-width: 40rem) {
  table,
  tbody {
    --row-indent: 3rem;
    display: block;
  }

  table:last-child {
    margin-bottom: -0.375rem;
  }

  /* Screen readers still get the column names. */
  thead {
    position: absolute;
    overflow: hidden;
    width: 1px;
    clip-path: inset(50%);
  }

  /* Title and amount, note, then date and balance. A number that does not fit moves down whole. */
  tbody tr {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    column-gap: 0.75rem;
    padding-block: 0.625rem;
    padding-inline-start: var(--row-indent);
    line-height: 1.375;
  }

  /* Ends the line before the date. */
  tbody tr::after {
    content: "";
    flex-basis: 100%;
  }

  th,
  td {
    padding: 0;
  }

  .details {
    display: contents;
  }

  .details b,
  .subtotal th {
    flex: 1 1 min-content;
    min-width: 0;
    margin: 0;
    overflow-wrap: break-word;
  }

  .note {
    order: 1;
    flex-basis: 100%;
    font-size: 0.875rem;
  }

  .date,
  .balance {
    order: 2;
    width: auto;
    color: var(--text-secondary);
    font-size: 0.8125rem;
    overflow-wrap: normal;
    white-space: normal;
  }

  .amount,
  .balance {
    width: auto;
    margin-inline-start: auto;
    text-align: end;
  }

  .label {
    display: inline;
  }

  .badge {
    position: absolute;
    inset-block-start: 0.75rem;
    inset-inline-start: 0;
    display: grid;
    place-items: center;
    width: 2.25rem;
    height: 2.25rem;
    border-radius: 50%;
    background: var(--tint);
  }

  .subtotal {
    padding-inline: 0.75rem;
    border-radius: 0.75rem;
    font-size: 0.875rem;
  }

  .subtotal,
  .subtotal + tr {
    border-top: 0;
  }

  td.empty {
    flex: 1;
    margin-inline-start: calc(-1 * var(--row-indent));
  }
}

/* The narrowest phones have no room for both the badge and a long amount. */
@media screen and (max-width: 22rem) {
  tbody {
    --row-indent: 0rem;
    font-size: 0.875rem;
  }

  tbody tr {
    column-gap: 0.25rem;
  }

  .badge {
    display: none;
  }
}
