export const forecast = {
  totalFor: '{{period}} tahmini',
  nothingDue: 'Bu ayda beklenen fatura yok',
  confidence: 'Güven {{value}}',
  accuracy: 'İsabet {{score}}',
  noAccuracy: 'İsabet: yeterli veri yok',
  likely: 'Olası {{range}}',
  up: '{{percent}} artış',
  down: '{{percent}} düşüş',
  flat: 'Sabit, {{percent}}',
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
  baseline: 'Temelde kullanılan',
  projected: 'Tahmin',
  noBill: 'Fatura yok',
  olderBaseline: 'Temelde, bu grafikten önceki şu aylar da kullanılıyor: {{months}}.',
  how: 'Nasıl hesaplandı',
  stoppedBody: 'Bu faturanın hiç fatura ayı olmadığı için tahmine katılmıyor.',
  settings: 'Tahmin ayarları',
  billingMonths: 'Fatura ayları',
  billingMonthsHint: 'Bu ayların dışında fatura beklenmez ve toplama katılmaz.',
  everyMonth: 'Her ay',
  followRecent: 'Son faturaları izle',
  followRecentHint:
    'Birden değişen fiyatlar için: standart tahmin, son fatura ve olağan mevsim adımı uygulanmış son fatura arasından ortadakini alır.',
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
