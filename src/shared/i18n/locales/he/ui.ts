export default {
  choose: 'בחירה',
  chooseDate: 'בחירת תאריך',
  clearSearch: 'ניקוי החיפוש',
  loading: 'בטעינה',
  noOptions: 'עדיין אין מה לבחור',
  noResults: 'אין תוצאות עבור ״{{query}}״',
  noResultsHint: 'כדאי לבדוק את האיות או לנסות פחות אותיות.',
} as const;
