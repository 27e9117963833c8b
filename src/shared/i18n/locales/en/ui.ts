export default {
  choose: 'Choose',
  chooseDate: 'Choose a date',
  clearSearch: 'Clear search',
  loading: 'Loading',
  noOptions: 'Nothing to choose from yet',
  noResults: 'No results for “{{query}}”',
  noResultsHint: 'Check the spelling, or try fewer letters.',
} as const;
