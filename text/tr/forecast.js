export const forecast = {
  totalFor: '{{period}} tahmini',
  nothingDue: 'Beklenen fatura yok',
  confidence: 'Güven {{value}}',
  accuracy: 'İsabet {{score}}',
  noAccuracy: 'İsabet: yeterli veri yok',
  up: '{{month}} ayına göre {{percent}} artış',
  down: '{{month}} ayına göre {{percent}} düşüş',
  flat: '{{month}} ayına göre {{percent}}',
  notDue: '{{month}} ayında beklenmeyenler',
  more: '{{count}} tane daha',
  nextDue: 'Sıradaki fatura: {{period}}',
  lastBill: 'Son fatura: {{period}}',
  onlyOneOffs: 'Yalnızca tek seferlik faturalar var',
  applied: '{{rhythm}} (faturalarınıza göre)',
  change: 'Değiştir',
  futureBill:
    'Bir {{name}} faturası {{period}} tarihli olduğu için bütün tahmin ileri kaydı. Yanlış tarihle kaydedildiyse ayını düzeltin.',
  empty: 'Tahmin görmek için fatura ekleyin veya içe aktarın',
  emptyHint:
    'Başlamak için tek fatura yeter. Bir yıllık fatura birikince tahmin mevsimleri de hesaba katar.',
  noEarlierBill: 'Henüz karşılaştırılacak fatura yok',
  lastYear: 'Son 12 ayda {{amount}}',
  noBillYet: 'Henüz fatura yok',
};

export const check = {
  title: 'Fatura kontrolü',
  line_one: 'Fatura kontrolü: 1 soru',
  line_other: 'Fatura kontrolü: {{count}} soru',
  intro: 'En olası yanıtlar işaretli. Yanlış olan varsa değiştirin, sonra uygulayın.',
  noEffect: 'Tahmin değişmiyor',
  totalMoves: '{{month}} toplamı: {{from}} → {{to}}',
  totalStays: '{{month}} toplamı değişmiyor: {{to}}',
  apply_one: 'Uygula',
  apply_other: '{{count}} yanıtı uygula',
  applied_one: 'Yanıtınız uygulandı.',
  applied_other: '{{count}} yanıtınız uygulandı.',
  empty: 'Kontrol edilecek bir şey yok',
  emptyHint: 'Faturalarınızda yeni bir fiyat ya da olağan dışı bir tutar görülürse burada sorulur.',
  seeForecast: 'Tahmini gör',
};

export const detail = {
  chart:
    '{{first}} ile {{last}} arasındaki aylık faturaların çubuk grafiği. Aynı tutarlar aşağıda tablo olarak da var.',
  chartTable: 'Tablo olarak göster',
  tapHint: 'Tutar için bir çubuğa dokunun.',
  noBill: 'Fatura yok',
  legend: {
    baseline: 'Baz alınan',
    projected: 'Tahmin',
    range: 'Olası aralık',
    leftOut: 'Hesap dışı',
    priceChange: 'Fiyat değişikliği',
    freshStart: 'Yeni başlangıç',
  },
  marks: {
    baseline: 'baz alınan ay',
    projected: 'tahmin',
    oneOff: 'tek seferlik: {{amount}}',
    freshStart: 'yeni başlangıç',
    beforeFreshStart: 'yeni başlangıçtan önce',
  },
  olderBaseline: 'Baz tutar, grafikte görünmeyen daha eski aylara dayanıyor: {{months}}.',
  skipsMonths: 'Grafik, {{latest}} sonrasındaki boş ayları atlıyor.',
  confidence: 'Güven: {{level}}',
  change: {
    up: '{{month}} ayına göre artış',
    down: '{{month}} ayına göre düşüş',
    flat: '{{month}} düzeyinde',
  },
  trend: {
    none: 'Henüz yok',
    applied: '{{trend}}, sınır içinde',
    capped: '{{trend}}, sınırlandı',
  },
  latestBaseline: 'Baz: önceki bir ay',
  levelBaseline: 'Baz: ortalama ay',
  seasonShare: 'Mevsim payı',
  confidenceInputs_one: 'Güven tek aya dayanıyor: tutar {{mean}}, standart sapma {{spread}}.',
  confidenceInputs_other:
    'Güven, faturası olan {{count}} aya dayanıyor: ortalama {{mean}}, standart sapma {{spread}}.',
  how: 'Nasıl hesaplandı?',
  trust: 'Ne kadar güvenilir?',
  locked: 'Önümüzdeki 12 ayı ve geçmiş tahminlerin ne kadar tuttuğunu görün.',
  bills_one: 'Faturasını gör',
  bills_other: '{{count, number}} faturayı gör',
  priceChanging: 'Zam ya da indirim gir',
  earlier: 'Daha eskileri göster',
};

export const projection = {
  title: 'Önümüzdeki 12 ay',
  pitch: 'Her ay ne kadar ayırmalısınız?',
  setAside: 'Her ay ayrılacak tutar',
  inAll: 'Toplam {{total}}',
  whole: {
    more: 'Son 12 aydan ({{billed}}) {{percent}} fazla',
    less: 'Son 12 aydan ({{billed}}) {{percent}} az',
    same: 'Son 12 ayla ({{billed}}) hemen hemen aynı',
  },
  partial: {
    more: 'Karşılaştırılacak faturası olan aylarda {{ahead}}: öncekinden ({{billed}}) {{percent}} fazla',
    less: 'Karşılaştırılacak faturası olan aylarda {{ahead}}: öncekinden ({{billed}}) {{percent}} az',
    same: 'Karşılaştırılacak faturası olan aylarda {{ahead}}; önceki tutar {{billed}}',
  },
  noComparison: 'Son 12 ayda karşılaştırılacak fatura yok',
  chart:
    'Önümüzdeki 12 ayın kategorilere göre çubuk grafiği. Aynı tutarlar aşağıda da listeleniyor.',
  caveats: {
    noWinter:
      '{{names}} için henüz kış faturası yok; soğuk aylarda fatura çok daha yüksek gelebilir.',
    oldBills: '{{names}} için yakın tarihli fatura yok; fiyatlar değişmiş olabilir.',
    seenOnce: 'Yalnızca bir kez geldiği hâlde burada her ay sayılıyor: {{names}}.',
    unknownPrice: '{{names}} için kampanya sonrası fiyat belli olana kadar eskisi sayılıyor.',
  },
  rest: 'Diğerleri',
  tapHint: 'Faturalar için aşağıdan bir ay seçin.',
  scope: 'Hesaba katılan evler',
  allHomes: 'Tüm evler',
  allHomesIn: '{{currency}} kullanan tüm evler',
  hint: 'Ayrılacak tutar, toplamın on ikide birinin yukarı yuvarlanmış hâlidir. Güven, ilerleyen her ay için 5 puan düşer.',
  method: {
    standard:
      'Her ay, önceki ayların faturası tahmin edildiği gibi gelmiş sayılarak hesaplanır. Güven her ay 5 puan düşer.',
    adaptive: 'Her ay yalnızca gerçek faturalarınızdan tahmin edilir. Güven her ay 5 puan düşer.',
    fixed: 'Her ay, o ay ödeneceklerin toplamıdır. Güven her ay 5 puan düşer.',
  },
  priceChange: 'Hesaba katıldı: {{change}}.',
  oneOffs: 'Tek seferlik faturalar hesaba katılmaz.',
  empty: 'Beklenen fatura yok',
  emptyHint:
    'Bütün faturalar sona ermiş ya da tek seferlik. Birini Tahmin sekmesindeki kartından yeniden başlatın ya da yeni bir fatura ekleyin.',
  occasional: 'Son 12 aydaki kadar',
  inHand: 'Şimdiden {{amount}} kenarda olsun; yoksa {{month}} ayında açık verirsiniz.',
  neverShort: 'Bu tutar ilk aydan itibaren yeter.',
};
