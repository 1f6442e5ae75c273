// The English and Turkish words that say what a column or a row holds.
import { unaccented } from '@/core/names';
import { cellText } from './cells';

const LONGEST_LABEL = 120;

/** "billDate" and "Bill_date (UTC)" both start with the words bill and date. */
export function wordsOf(cell) {
  const spaced = cellText(cell)
    .slice(0, LONGEST_LABEL)
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2');
  // Turkish is often typed without its own letters.
  return unaccented(spaced).match(/[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+|[%#]/g) ?? [];
}

/** Matches text that holds one of the words. An underscore stands for the space in a phrase. */
export const anyOf = (words) =>
  new RegExp(`(?:^| )(?:${words.trim().replace(/\s+/g, '|').replaceAll('_', ' ')})(?= |$)`);

const TOTAL = '(?:sub)?totals?(?:bill|cost)? sum toplam(?:i|lar)? yekun combined overall';
const STATISTIC = 'average avg mean median minimum maximum ortalama(?:si)?';

const MEANINGS = {
  date: anyOf('date dated datetime timestamp tarih tarihi'),
  month: anyOf('months? mo period ay ayi aylar donem donemi'),
  year: anyOf('year yr yil yili sene'),
  day: anyOf('day gun gunu'),
  start: anyOf(
    'start(?:date)? started from begin beginning baslangic(?:i)? baslama basi ilk previous prior onceki',
  ),
  end: anyOf('end(?:date)? ended to until through thru bitis(?:i)? sonu son_okuma current present'),
  deadline: anyOf('due paid payment odeme vade'),
  category: anyOf('category categories kategori kategorisi'),
  kind: anyOf(`type bills? utility service item expenses? tur turu tip tipi cinsi fatura hizmet
    kalem gider`),
  payee: anyOf(`payee merchant vendor counterparty recipient name provider supplier company kurum
    firma alici isyeri`),
  description: anyOf('description details narrative aciklama(?:si)?'),
  note: anyOf('notes? memo comments? remarks? not notlar'),
  oneOff: anyOf('one_off tek_seferlik'),
  direction: anyOf('type kind direction dr_cr cr_dr b_a tur turu tip tipi yon yonu'),
  method: anyOf('method via with by sekli yontemi araci'),
  currency: anyOf('currency ccy para_birimi doviz'),
  amount: anyOf('amount amt tutar tutari'),
  cost: anyOf(`[a-z]*costs? charges? paid payment value [a-z]*bill billed spent actual price fatura
    faturasi ucret(?:i)? bedel(?:i)? fiyat(?:i)? miktar odenen`),
  price: anyOf('price fiyat(?:i)? miktar(?:i)?'),
  spent: anyOf('debits? out outflow withdrawals? expenses? borc gider cikan cikis harcama'),
  received: anyOf(`credits?(?!_card) (?:money|paid)_in inflow deposits? income(?!_tax) salary wages?
    paycheck payroll refunds? alacak gelir(?:i|ler)?(?!_vergisi) giren giris maas iade`),
  transfer: anyOf('transfer[si]? xfer savings? virman aktarim havale eft birikim'),
  total: anyOf(`${TOTAL} ^all(?:_bills)?$ hepsi`),
  unit: anyOf(`[a-z]*kwh kws? ft3 m_3 mwh wh [sn]?m3 m2 [chm]cf cf cu cubic therms? thm btu mmbtu k?gal
    gallons? l lt ltr litres? liters? tons? tonnes? kg lbs? gb mb mbps minutes dk hours? hrs saat days dur
    duration units unit(?!$) ^unit adet metrekup kup gun_sayisi temp temperature degrees? hdd cdd derece sicaklik
    readings? read index meter(?!_(?:rent|fee|charge)) endeks(?:i)? sayac okuma qty quantity count sayisi people
    kisi`),
  usage: anyOf('usage used use consumption tuketim(?:i)? kullanim(?:i)? sarfiyat'),
  rate: anyOf(`rate tariff per(?!_month) daily birim tarife(?:si)? gunluk basina basi kur kuru`),
  percent: anyOf('% pct percent percentage ratio share yuzde(?:si)? oran(?:i)?'),
  running: anyOf(`ytd cumulative cum running to_date so_far balance kumulatif birikimli birikmis
    bakiye(?:si)? devreden kalan yilbasindan`),
  derived:
    anyOf(`${STATISTIC} change diff difference delta variance vs yoy previous prev last_year budget
    budgeted planned expected forecast estimate fark(?:i)? degisim(?:i)? artis(?:i)? onceki gecen_yil
    butce(?:si)? planlanan tahmin(?:i)?`),
  tax: /(?:^| )(?:vat|kdv)(?: amount| tutari| tl)?$/,
  id: anyOf('# id no nr num number ref reference account code zip numara(?:si)? sira kod(?:u)?'),
  bill: anyOf(`(?:electric(?:ity)?|elec|gas|water|internet|phone)(?:bill|cost)? dues subscriptions?
    power energy heating sewer sewage trash garbage broadband wifi mobile telephone tv cable rent
    mortgage insurance utilities elektrik su dogalgaz gaz aidat(?:i)? telefon(?:u)? abonelik(?:ler)?
    isinma yakit kira(?:si)? sigorta(?:si)?`),
};
const MEANING_NAMES = Object.keys(MEANINGS);

/** Which of the meanings above a header or a cell has, such as `{ date: true, deadline: true }`. */
export function meaningsOf(cell) {
  const words = wordsOf(cell).join(' ');
  const meanings = {};
  for (const name of MEANING_NAMES) if (MEANINGS[name].test(words)) meanings[name] = true;
  return meanings;
}

const SUMMARY = anyOf(`${TOTAL} ${STATISTIC} min max ytd`);
const BESIDE_SUMMARY =
  anyOf(`${TOTAL} ${STATISTIC} min max ytd grand sub monthly yearly annual overall year
  month for of per all bills? costs? expenses? spent paid amount genel ara aylik yillik yil yili ay
  gider(?:ler)? fatura(?:lar)? tutar tl try usd eur gbp q?\\d+`);

/** True for "Total 2026" and "Genel toplam:", but not for a supplier such as "Total Energies". */
export function isTotalLabel(cell, isOwnWord = () => false) {
  if (typeof cell !== 'string' || !/tot|sum|top|yek|av|ort|m[eia][adnx]|ytd/i.test(cell)) {
    return false;
  }
  const words = wordsOf(cell);
  return (
    words.some((word) => SUMMARY.test(word)) &&
    words.every((word) => BESIDE_SUMMARY.test(word) || isOwnWord(word))
  );
}

/** True for a label that can only be money coming in or moved, such as "Income: Salary". */
export function namesIncome(label) {
  const [words, says] = [wordsOf(label), meaningsOf(label)];
  const isPlain = words.length === 1 || /^(?:income|gelir|salary|maas|transfer)$/.test(words[0]);
  return Boolean((says.received || says.transfer) && !says.bill && isPlain);
}

const INCOMING = /^(?:cr?|crdt|a|in|gelen(?: .*)?)$/;
const OUTGOING = /^(?:dr?|db|dbit|b|exp|sale|purchase|payment|odeme|giden(?: .*)?)$/;

/** What a type or direction cell says of its row: 'income', 'transfer', 'payment' or null. */
export function directionOf(cell) {
  const [words, says] = [wordsOf(cell).join(' '), meaningsOf(cell)];
  if (says.transfer) return 'transfer';
  if (INCOMING.test(words) || says.received) return 'income';
  return OUTGOING.test(words) || says.spent ? 'payment' : null;
}
