export const forecast = {
  totalFor: '{{period}} tahmini',
  nothingDue: 'Bu ayda beklenen fatura yok',
  confidence: 'Güven {{value}}',
  accuracy: 'İsabet {{score}}',
  noAccuracy: 'İsabet: yeterli veri yok',
  likely: 'Olası aralık: {{range}}',
  up: '{{month}} ayına göre {{percent}} artış',
  down: '{{month}} ayına göre {{percent}} düşüş',
  flat: '{{month}} ayına göre sabit, {{percent}}',
  notDue: 'Beklenmiyor',
  nextDue: 'Sıradaki fatura {{period}}: {{amount}}',
  stopped: 'Sona erdi',
  empty: 'Tahmin görmek için fatura ekleyin veya içe aktarın',
  emptyHint: 'Başlamak için tek fatura yeter. Bir yıllık faturayla tahmin mevsimleri de izler.',
  stillToEnter: '{{month}} için girilecekler',
  enterBill: '{{name}} faturasını gir',
  showAll: 'Tümünü göster ({{count}})',
};

export const detail = {
  history: 'Geçmiş',
  chart:
    '{{first}} ile {{last}} arasındaki aylık faturaların çubuk grafiği. Aynı tutarlar aşağıda tablo olarak da var.',
  chartTable: 'Grafiğin tablosu',
  tapHint: 'Tutarı görmek için bir çubuğa dokunun.',
  billed: 'Fatura',
  baseline: 'Baz alınan ay',
  projected: 'Tahmin',
  noBill: 'Fatura yok',
  olderBaseline: 'Baz tutarda, bu grafikten önceki şu aylar kullanılıyor: {{months}}.',
  skipsMonths:
    'Son fatura {{latest}} tarihli. Grafik, o ayla {{period}} tahmini arasındaki boş ayları atlar.',
  how: 'Nasıl hesaplandı',
  stoppedBody: 'Sona erdi olarak işaretlendiği için tahmine katılmıyor.',
  settings: 'Tahmin ayarları',
  billingMonths: 'Fatura ayları',
  billingMonthsHint: 'Bu ayların dışında fatura beklenmez ve toplama katılmaz.',
  everyMonth: 'Her ay',
  followRecent: 'Son faturaları esas al',
  followRecentHint:
    'Birden değişen fiyatlar için: standart tahmin, son fatura ve mevsime göre düzeltilmiş son fatura arasından ortadakini alır.',
  budget: 'Bütçe',
  noBudget: 'Belirlenmedi',
};

export const projection = {
  title: 'Önümüzdeki 12 ay',
  locked: 'Gelecek her ayı ve yılın toplamını görün.',
  hint: 'Her ay, önceki aylar faturalanmış gibi tahmin edilir. Güven her ay 5 puan düşer.',
  yearTotal: '12 aylık toplam',
  household: 'Tüm kategoriler birlikte',
};

export const howOften = {
  label: 'Ne sıklıkla?',
  1: 'Her ay',
  2: '2 ayda bir',
  3: '3 ayda bir',
  6: '6 ayda bir',
  12: 'Yılda bir',
  chosen: 'Belirli aylar',
  pickMonth: 'Faturanın geldiği aylardan birine dokunun.',
  tickMonths: 'Faturanın geldiği ayları işaretleyin.',
};

export const check = {
  title: 'Fatura kontrolü',
  empty: 'Kontrol edilecek bir şey yok',
  emptyHint: 'Yeni bir fiyat ya da tek seferlik bir tutar gibi bir durum çıkarsa burada sorulur.',
};
