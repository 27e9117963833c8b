import { randomUUID } from 'node:crypto';

import type { Language } from '@/shared/i18n/languages';

import {
  createCheque,
  createCustomer,
  createDebtor,
  createEntry,
  createOwner,
  getDate,
  unwrapResponse,
} from '../../support/api';

const LONG_TEXTS = {
  en: {
    business: 'Abdulrahman Haddad and Sons Building Supplies and Heavy Equipment',
    member: 'Abdulrahman Muhammad Haddad-Rosenberg',
    customer: 'Northern Galilee Infrastructure and General Contracting Company',
    note: 'Forty pallets of white cement, delivered with a crane to the upper site',
    bank: 'First International Bank of Commerce',
  },
  ar: {
    business: 'شركة عبد الرحمن حداد وأولاده لمواد البناء والمعدات الثقيلة',
    member: 'عبد الرحمن محمد عبد الكريم حداد',
    customer: 'شركة الجليل الأعلى للبنية التحتية والمقاولات العامة المحدودة',
    note: 'أربعون طبلية إسمنت أبيض مع التوصيل بالرافعة إلى الموقع العلوي',
    bank: 'البنك الإسلامي العربي الدولي للتجارة',
  },
  he: {
    business: 'אברהם רוזנצווייג ובניו חומרי בניין וציוד מכני כבד בע״מ',
    member: 'אברהם יהושע רוזנצווייג בן־שושן',
    customer: 'הגליל העליון תשתיות פיתוח וקבלנות כללית לבניין בע״מ',
    note: 'ארבעים משטחים של מלט לבן כולל הובלה במנוף לאתר העליון',
    bank: 'הבנק הבינלאומי הראשון לישראל',
  },
};

/** Creates a business with long names and 12-digit amounts. */
export async function createLongContent(apiUrl: string, language: Language) {
  const texts = LONG_TEXTS[language];
  const owner = await createOwner(apiUrl, {
    name: texts.business,
    displayName: texts.member,
    language,
  });
  const customerId = await createCustomer(owner, {
    name: texts.customer,
    language,
    phoneE164: '+972505550142',
    limitAmount: '500000000000.00',
  });
  const debtFields = { note: texts.note, occurredOn: getDate(-100) };
  await createEntry(owner, customerId, '888888888888.88', debtFields);
  await createCheque(owner, customerId, '234567890123.45', {
    bank: texts.bank,
    number: '300008710042',
    occurredOn: getDate(-70),
    dueDate: getDate(3),
  });
  await createDebtor(owner, 'Sam', '40.00');
  const body = { clientId: randomUUID(), text: `${texts.customer} took ₪123,456,789,012.50` };
  await unwrapResponse(owner.api.POST('/drafts', { body }));
  return {
    owner,
    customerId,
    customerName: new RegExp(`^${texts.customer}`),
    note: new RegExp(`^${texts.note}`),
  };
}
