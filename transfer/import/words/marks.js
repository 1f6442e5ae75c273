// Units and currencies, which are written alike in every language.

/** Each unit of usage as it is shown, its spellings, and the bill that it implies. */
export const UNITS = [
  { unit: 'kWh', spellings: 'kwh kwhs kw_h', implies: 'electricity' },
  { unit: 'MWh', spellings: 'mwh', implies: 'electricity' },
  { unit: 'therms', spellings: 'therm therms thm', implies: 'gas' },
  { unit: 'ccf', spellings: 'ccf', implies: 'gas' },
  { unit: 'Mcf', spellings: 'mcf', implies: 'gas' },
  { unit: 'Sm³', spellings: 'sm3 nm3 smc', implies: 'gas' },
  { unit: 'GJ', spellings: 'gj' },
  { unit: 'm³', spellings: 'm3 m_3 mc cbm metrekup' },
  { unit: 'ft³', spellings: 'ft3 cf cu_ft cubic_feet' },
  { unit: 'hcf', spellings: 'hcf', implies: 'water' },
  { unit: 'gal', spellings: 'gal gals gallon gallons' },
  { unit: 'kgal', spellings: 'kgal', implies: 'water' },
  { unit: 'L', spellings: 'l lt ltr litre litres liter liters' },
  { unit: 'kL', spellings: 'kl', implies: 'water' },
  { unit: 'ton', spellings: 'ton tons tonne tonnes' },
  { unit: 'kg', spellings: 'kg' },
  { unit: 'GB', spellings: 'gb' },
];

/** Besides the app's own four. Any other currency sign stands for itself. */
export const CURRENCY_MARKS = `AED ARS AUD=A$=AU$ BDT=৳ BGN=лв BRL=R$ CAD=C$=CA$ CHF=Fr CLP CNY=元=RMB
  COP CZK=Kč DKK EGP HKD=HK$ HUF=Ft IDR=Rp ILS=₪ INR=₹ ISK JPY=円 KES KRW=₩=원 MXN=MX$ MYR=RM NGN=₦
  NOK NZD=NZ$ PHP=₱ PKR PLN=zł RON=lei RSD RUB=₽=руб SAR SEK SGD=S$ THB=฿ TWD=NT$ UAH=₴=грн USD=US$
  VND=₫ ZAR=R kr Rs`;
