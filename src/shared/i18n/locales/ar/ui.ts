export default {
  choose: 'اختيار',
  chooseDate: 'اختيار تاريخ',
  clearSearch: 'مسح البحث',
  loading: 'جارٍ التحميل',
  noOptions: 'لا توجد خيارات بعد',
  noResults: 'لا توجد نتائج لـ «{{query}}»',
  noResultsHint: 'يُرجى التأكد من الكتابة أو البحث بحروف أقل.',
} as const;
