// The icons offered for categories, each with the words and brands that suggest it.
import { unaccented } from '@/core/names';

// The first match wins, so "Car insurance" is insurance and "Su faturası" is water. Words are
// written without accents, and one that ends in * also matches the words that it begins.
const HINTS = {
  'shield-checkmark': 'insur* sigorta* kasko dask allianz axa geico aviva alarm security guvenlik',
  tv: 'tv television televizyon netflix disney* hulu hbo youtube prime cable digiturk exxen blutv tivibu dsmart bein sky stream* mubi',
  'musical-notes': 'music muzik spotify deezer tidal fizy audible',
  'game-controller': 'game* gaming oyun* xbox playstation nintendo steam',
  cloud: 'cloud icloud dropbox onedrive google microsoft adobe hosting bulut',
  car: 'car auto vehicle petrol gasoline diesel parking toll* araba arac* benzin akaryakit otopark hgs mtv',
  flash: 'electri* elektri* power energy enerji* hydro solar edf eon octopus bedas ayedas gediz',
  flame: 'gas gaz dogalgaz* propane lpg igdas izmirgaz baskentgaz aygaz tup',
  thermometer: 'heat* oil coal firewood cooling isinma isitma yakit kalorifer komur kombi klima',
  water: 'water sewer* sewage su suyu iski aski izsu buski asat damacana',
  wifi: 'internet* wifi broadband fiber fibre adsl comcast xfinity spectrum starlink superonline turknet ttnet',
  call: 'phone* telephone mobile cell* landline telefon* cep gsm hat vodafone turkcell telekom verizon',
  trash: 'trash garbage waste rubbish refuse recycl* cop atik',
  library: 'tax taxes council vergi* emlak belediye*',
  business: 'dues hoa condo strata aidat* apartman site yonetim',
  home: 'rent mortgage house home housing kira* ev konut',
  card: 'loan* credit card bank debt kredi* kart* banka taksit',
  school: 'school tuition childcare daycare nursery course okul* kres kurs egitim',
  medkit: 'health medic* doctor dental pharmacy saglik ilac doktor eczane',
  barbell: 'gym fitness sport* yoga pilates spor macfit',
  bus: 'transport* transit bus train metro ulasim otobus servis istanbulkart',
  cart: 'grocer* food market* gida mutfak',
  paw: 'pet pets dog cat vet kedi kopek mama veteriner',
  leaf: 'garden* lawn bahce*',
  construct: 'repair* maintenance clean* tamir* bakim temizlik',
  newspaper: 'news* magazine* gazete* dergi*',
  repeat: 'subscription* membership* abone* uyelik*',
  receipt: '',
};

export const CATEGORY_ICONS = Object.keys(HINTS);

const matches = (word, hint) =>
  hint.endsWith('*') ? word.startsWith(hint.slice(0, -1)) : word === hint;

function guessIcon(name) {
  const words = unaccented(name).match(/[a-z]+/g) ?? [];
  const suits = (icon) =>
    HINTS[icon].split(' ').some((hint) => words.some((word) => matches(word, hint)));
  return CATEGORY_ICONS.find(suits) ?? 'receipt';
}

const guesses = new Map();

/** The icon that the user chose, or else the one that the name suggests. */
export function iconOf({ icon, name }) {
  if (CATEGORY_ICONS.includes(icon)) return icon;
  if (!guesses.has(name)) guesses.set(name, guessIcon(name));
  return guesses.get(name);
}
