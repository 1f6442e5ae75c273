export const line = {
  named: '{{name}} {{figure}}',
  says: '{{phrase}} ({{name}})',
  add: 'Kalem ekle',
  name: 'Ad (isteğe bağlı)',
  amount: '{{period}} itibarıyla tutar',
  dueOn: 'Ödendiği günlerden biri',
  onDay: '{{rhythm}}, ayın {{day}} günü',
  onWeekday: '{{rhythm}}, {{weekday}} günü',
  up: '{{period}} zammından önce {{amount}}',
  down: '{{period}} indiriminden önce {{amount}}',
  perYear: 'yılda {{amount}}',
  ended: 'Artık ödenmiyor',
  times: '{{count}} × {{amount}}',
  removed: '{{name}} ({{amount}}) kaldırıldı. Faturaları Kayıtlar’da duruyor.',
  ofCategory: '{{name}} ({{line}})',
};

export const about = {
  title: 'Bu fatura hakkında',
  kind: 'Nasıl bir fatura?',
  kinds: {
    fixed: 'Hep aynı',
    varies: 'Değişiyor',
    occasional: 'Ara sıra',
    stopped: 'Sona erdi',
  },
  means: {
    varies: 'Önceki faturalarına bakılarak tahmin edilir.',
    looksFixed: 'Son zamanlarda değişmiyor. Aynı tutarların beklenmesi için “Hep aynı”yı seçin.',
    occasional: 'Belli bir ayda beklenmez, eksik de sayılmaz. Yalnızca yıllık toplama katılır.',
    stopped: 'Tahmine katılmaz. Faturaları Kayıtlar’da kalır.',
  },
  unsaid: 'Siz belirtmediğiniz için faturalarınıza göre seçildi.',
  automatic: 'Faturalarıma göre belirlensin',
  lines: 'Ödedikleriniz',
  addLine: 'Kalem ekle',
  noLines: 'Kira ya da abonelik gibi, burada ödediğiniz her kalemi ekleyin.',
  inMonth: '{{month}} ayında {{amount}}',
  rhythmHint: 'Diğer aylarda fatura beklenmez ve toplama katılmaz.',
  budget: 'Bütçe',
  notSet: 'Belirlenmedi',
  looks: 'Ad, simge ve renk',
  freshStartHint:
    'Seçtiğiniz aydan itibaren bir {{name}} faturası girildiğinde, daha eskileri tahmine katılmaz ama Kayıtlar’da kalır. Bütün ev için Ayarlar’ı kullanın.',
  heats: 'Evi bununla ısıtıyorum',
  heatsHint: 'Bir yıllık faturanız birikene kadar kış ayları daha yüksek tahmin edilir.',
  priceChanges: 'Fiyat değişiklikleri',
  addPrice: 'Fiyat değişikliği ekle',
  removePrice: '{{period}} fiyat değişikliğini kaldır',
  priceRemoved: 'Fiyat değişikliği kaldırıldı.',
  fromBill: 'O ayın faturasına bağlı',
  oneOffs: 'Tek seferlik faturalar',
  removeOneOff: '{{period}} faturasını yeniden tahmine kat',
  oneOffRemoved: 'Fatura yeniden tahmine katıldı.',
};

export const priceChange = {
  amount: '{{period}} itibarıyla {{amount}}',
  percent: '{{period}} itibarıyla {{percent}}',
  yearly: '{{period}} itibarıyla her yıl {{percent}}',
  dealEnds: 'Kampanyanın son ayı {{last}}, sonra {{amount}}',
  dealEndsUnknown: 'Kampanyanın son ayı {{last}}, yeni fiyat belli değil',
  stop: '{{last}} sonrasında fatura yok',
  lapsed: '{{period}} için {{amount}} (fatura gelene kadar)',
};

export const priceSheet = {
  title: 'Fiyat değişikliği',
  titleFor: 'Fiyat değişikliği: {{name}}',
  kinds: {
    amount: 'Yeni fiyat',
    rise: '% zam',
    fall: '% indirim',
    dealEnds: 'Kampanya bitiyor',
    stop: 'Sona eriyor',
  },
  amount: '{{period}} itibarıyla fiyat',
  percent: '{{period}} itibarıyla değişim yüzdesi',
  afterDeal: 'Biliyorsanız kampanyadan sonraki fiyat',
  lastMonth: { dealEnds: 'Kampanyanın son ayı', stop: 'Son faturanın ayı' },
  firstMonth: 'İlk ay',
  yearly: 'Her yıl tekrarlansın',
  replaces: 'Şunun yerini alır: {{change}}.',
};

export const percent = {
  empty: 'Yüzdeyi girin.',
  invalid: 'Geçerli bir yüzde girin: 12,5 gibi, en fazla iki ondalık basamakla.',
  negative: 'Fiyat düşüyorsa “% indirim” seçeneğini kullanın.',
  zero: 'Yüzde sıfırdan büyük olmalı.',
  outOfRange: 'Zam en fazla %1.000, indirim en fazla %99 olabilir.',
};

export const howOften = {
  1: 'Her ay',
  2: '2 ayda bir',
  3: '3 ayda bir',
  6: '6 ayda bir',
  12: 'Yılda bir',
  label: 'Ne sıklıkla?',
  chosen: 'Belirli aylar',
  pickMonth: 'Faturanın geldiği aylardan birine dokunun.',
  tickMonths: 'Faturanın geldiği ayları işaretleyin.',
};

export const rhythm = {
  weeks_one: 'Her hafta',
  weeks_other: '{{count}} haftada bir',
  monthly: 'Her ay',
  every: '{{interval}} ayda bir',
  yearly: 'Yılda bir, {{month}} ayında',
  onlyIn: 'Yalnızca {{months}}',
  notIn: '{{months}} hariç her ay',
};
