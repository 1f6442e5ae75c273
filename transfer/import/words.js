// The English and Turkish words that say what a column or a row holds.
import { DEFAULT_CATEGORY_NAMES, unaccented } from '@/core/names';
import { cellText } from './cells';

const LONGEST_LABEL = 80;

/** Without case, accents or invisible marks. Turkish is often typed without its own letters. */
export const plainText = (text) => unaccented(text).replace(/[\u200b-\u200f\u202a-\u202e]/g, '');

/** "billDate" and "Bill_date (UTC)" both start with the words bill and date. */
export function wordsOf(cell) {
  const spaced = cellText(cell)
    .slice(0, LONGEST_LABEL)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2');
  return plainText(spaced.replace('³', '3')).match(/[a-z][a-z0-9]*/g) ?? [];
}

const anyOf = (words, ending = '') => new RegExp(`^(?:${words.replace(/\s+/g, '|')})${ending}$`);

const BUILT_IN = Object.values(DEFAULT_CATEGORY_NAMES).flatMap(Object.values).map(plainText);

const TOTAL = 'totals? subtotal sum toplam toplami average avg ortalama';

const MEANINGS = {
  date: anyOf('date dated tarih tarihi'),
  month: anyOf('month period ay ayi donem donemi'),
  year: anyOf('year yr yil yili sene'),
  deadline: anyOf('due paid payment son odeme vade'),
  category: anyOf('category kategori kategorisi'),
  kind: anyOf(`type bill utility service item expense name provider supplier payee tur turu tip tipi
    fatura hizmet kalem gider kurum firma`),
  amount: anyOf('amount amt tutar tutari'),
  price: anyOf(
    'cost price charges? paid payment value bill fatura ucret bedel fiyat miktar odenen',
  ),
  tariff: anyOf('price tariff fiyat fiyati tarife tarifesi'),
  note: anyOf('notes? memo comments? remarks? description not notlar aciklama'),
  total: anyOf(TOTAL, '(?:bill|cost)?'),
  measure: anyOf(`[a-z]*kwh kw m3 ccf therms? gallons? litres? liters? usage used use consumption
    reading meter rate units? per days? temp balance tax vat id no number tuketim tuketimi endeks
    sayac birim gun bakiye kdv vergi numara numarasi`),
  bill: anyOf(
    `${BUILT_IN.join(' ')} elec electric power energy heating sewer sewage trash garbage broadband
    wifi mobile tv cable rent mortgage insurance subscription gaz isinma yakit kira sigorta abonelik
    aidati faturasi`,
    '(?:bill|cost)?',
  ),
};

/** Which of the meanings above a header or a cell has, such as `{ date: true, deadline: true }`. */
export function meaningsOf(cell) {
  const words = wordsOf(cell);
  return Object.fromEntries(
    Object.entries(MEANINGS)
      .filter(([, pattern]) => words.some((word) => pattern.test(word)))
      .map(([meaning]) => [meaning, true]),
  );
}

const TOTAL_LABEL = new RegExp(
  `^(?:(?:grand|sub|monthly|yearly|annual|genel|ara|aylik|yillik) )?(?:${TOTAL.replaceAll(' ', '|')})$`,
);

/** True for "Total" and "Genel toplam:", but not for a supplier such as "Total Energies". */
export const isTotalLabel = (cell) => TOTAL_LABEL.test(wordsOf(cell).join(' '));
