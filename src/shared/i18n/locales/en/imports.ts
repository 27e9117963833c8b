export default {
  start: {
    title: 'Import',
    notebookTitle: 'From a paper notebook',
    notebookHint:
      'Photograph one page at a time, from above and in good light. You check every line before anything is saved.',
    spreadsheetTitle: 'From Excel or CSV',
    spreadsheetHint:
      'A Name column and a Balance column, with Phone and Date if you have them. A Dueleaf backup works too.',
    chooseFile: 'Choose a file',
    fileFailed: 'Could not open the file. Try again, or choose another one.',
    offline:
      'Importing needs a connection. You can photograph the pages now and choose them from the gallery later.',
    pending: 'Waiting for you to check',
  },
  status: {
    reading: 'Reading the names and amounts…',
    importing: 'Adding to your ledger…',
    failed: 'Could not be read',
    startOver: 'Remove and try again',
    offline: 'These lines need a connection. Your changes are kept.',
    approved: { title: 'Already imported', message: 'The checked lines are in your ledger.' },
    rejected: { title: 'This import was discarded', message: 'Nothing was added to your ledger.' },
  },
  review: {
    pageTitle: 'Check the page',
    fileTitle: 'Check the file',
    addLine: 'Add a line',
    checkAll: 'Tick all lines',
    showAll: 'Show all lines',
    flaggedFilter: 'To check · {{lineCount}}',
    checkedCount_one: '{{count}} line',
    checkedCount_other: '{{count}} lines',
    datedToday: 'Dated today',
    dated: 'Dated {{date}}',
    import: 'Import checked',
    imported_one: '{{count}} line imported',
    imported_other: '{{count}} lines imported',
    invalidLines: 'Nothing was imported. Correct these lines, or untick them.',
    limitReached:
      'Limit reached for {{name}}, so nothing was imported. Untick the line, or raise the limit.',
    lineRefused: 'Nothing was imported. {{name}}: {{reason}}',
    alreadySettled: 'This was already imported or discarded. Later changes were not saved.',
  },
  line: {
    noName: 'No name',
    amount: 'Amount for {{name}}',
    type: 'Debt or payment',
    matched: 'Matched',
    chooseCustomer: 'Choose customer',
    flagged: 'Check',
    existingBalance: 'Already in your ledger: {{balance}}',
  },
  lineErrors: {
    name_required: 'Enter a name, or choose a customer.',
    customer_required: 'Choose which customer this is.',
  },
  reviewReasons: {
    has_balance: 'Already has a balance of {{balance}}. Tick only if this is on top of it.',
    similar_name: 'You have a customer with a similar name.',
    low_confidence: 'Compare this line with the photo.',
    name_unreadable: 'The name is missing or incomplete.',
    amount_missing: 'No amount was found. Enter it, or 0 to add only the customer.',
    amount_unreadable: '“{{value}}” is not an amount in your currency.',
    date_unreadable: '“{{value}}” is not a date up to today.',
    phone_unreadable: '“{{value}}” is not a phone number, and will be left out.',
    shared_name: 'Someone else in the file has this name. Change one to keep them apart.',
    repeated_balance:
      'This name has a balance in several rows, and ticked rows add up. If it is a running balance, tick only the latest.',
    marked_paid: 'The file says “{{value}}”. Check that this is still owed.',
    possible_total: 'This looks like a total, not a customer.',
  },
  confirmation: {
    title: 'Import the checked lines?',
    flagged: 'Lines that still need a look will be left out: {{lineCount}}.',
    overLimit: 'These customers will go over their limit: {{names}}.',
    confirm: 'Import',
    cancel: 'Keep checking',
  },
  discard: {
    action: 'Discard this import',
    title: 'Discard this import?',
    message: 'Its lines and your changes will be removed. Your ledger stays as it is.',
    done: 'Import discarded',
  },
  draftErrors: {
    document_not_recognized:
      'This does not look like a cheque or a notebook page. Take the photo from above, in good light, with the whole page in view.',
    recognition_timeout: 'Reading this took too long. Send it again, or send less at a time.',
    recognition_failed: 'We could not read this. Send it again.',
    workbook_unreadable:
      'This Excel file is damaged. Open it, save it again as .xlsx, and choose the new file.',
    workbook_too_large:
      'This Excel file is too large to open. Copy the names and balances into a new file.',
    encoding_unsupported:
      'The letters in this file cannot be read. Save it as .xlsx or as CSV UTF-8.',
    too_many_rows: 'This file has more than 10,000 rows. Split it into smaller files.',
    no_rows: 'This file has no rows with a name and a balance.',
    sheet_ambiguous:
      'Several sheets could hold the balances: {{value}}. Rename the right one to “Customers”.',
    columns_not_found:
      'We could not tell which columns hold the names and balances. Title them “Name” and “Balance”.',
    columns_ambiguous:
      'Several columns in row {{rowNumber}} mean the same: {{value}}. Keep only the right one.',
    balance_column_ambiguous:
      'It is not clear which column is still owed: {{value}}. Put that amount in a column titled “Balance”.',
    row_misaligned:
      'Row {{rowNumber}} has an extra comma or quotation mark. Correct it, or save the file as .xlsx.',
    amount_ambiguous:
      'Row {{rowNumber}} has “{{value}}”, but amounts have two decimals. Write it like 2400 or 2.40.',
    amounts_unreadable:
      'The balances are not amounts in your currency. Row {{rowNumber}} has “{{value}}”.',
    date_ambiguous:
      'The order of day and month is not clear. Row {{rowNumber}} has “{{value}}”. Write the year first, or save the file as .xlsx.',
  },
} as const;
