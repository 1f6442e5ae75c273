export const summary = {
  lastYear: {
    none: 'Geçen yılın {{month}} ayı ({{baseline}}) baz alındı, henüz eğilim yok; tahmin {{history}} dayanıyor.',
    applied:
      'Geçen yılın {{month}} ayı ({{baseline}}) baz alındı, eğilim {{trend}}; tahmin {{history}} dayanıyor.',
    capped:
      'Geçen yılın {{month}} ayı ({{baseline}}) baz alındı, eğilim {{trend}} ile sınırlandı; tahmin {{history}} dayanıyor.',
  },
  sameMonth: {
    none: '{{period}} ({{baseline}}) baz alındı, henüz eğilim yok; tahmin {{history}} dayanıyor.',
    applied:
      '{{period}} ({{baseline}}) baz alındı, eğilim {{trend}}; tahmin {{history}} dayanıyor.',
    capped:
      '{{period}} ({{baseline}}) baz alındı, eğilim {{trend}} ile sınırlandı; tahmin {{history}} dayanıyor.',
  },
  weighted: {
    none: 'Faturası olan son {{months}} ayın ağırlıklı ortalaması ({{baseline}}) baz alındı, henüz eğilim yok; tahmin {{history}} dayanıyor.',
    applied:
      'Faturası olan son {{months}} ayın ağırlıklı ortalaması ({{baseline}}) baz alındı, eğilim {{trend}}; tahmin {{history}} dayanıyor.',
    capped:
      'Faturası olan son {{months}} ayın ağırlıklı ortalaması ({{baseline}}) baz alındı, eğilim {{trend}} ile sınırlandı; tahmin {{history}} dayanıyor.',
  },
  single: {
    none: 'Faturası olan tek ay, {{period}} ({{baseline}}), baz alındı; henüz eğilim yok.',
  },
  steady: 'Bu fatura pek değişmediği için son tutar ({{amount}}, {{period}}) aynen alındı.',
  repeat:
    'Mevsim etkisini görmek için bir yıllık fatura gerekiyor; şimdilik son tutar ({{amount}}, {{period}}) aynen alındı.',
  level: {
    own: 'Ortalama bir ay şu sıralar yaklaşık {{level}} tutuyor; faturalarınıza göre {{month}} ayının mevsim payı {{share}}. Tahmin {{history}} dayanıyor.',
    heating:
      'Ortalama bir ay yaklaşık {{level}} tutuyor; tipik bir ısınma faturasında {{month}} ayının mevsim payı {{share}}. Tahmin {{history}} dayanıyor.',
    even: 'Son bir yıldaki faturaların ortalaması ({{level}}) baz alındı; tahmin {{history}} dayanıyor.',
  },
  price: 'Yeni bir fatura gelene kadar, {{period}} itibarıyla girdiğiniz fiyat kullanılıyor.',
  stopped: 'Bu fatura sona erdiği için tahmine katılmıyor.',
  onlyOneOffs: 'Buradaki bütün faturalar tek seferlik olduğu için tahmin yapılmıyor.',
  notDue: 'beklenmiyor',
  leftOut: 'katılmıyor',
  history: {
    old: '{{period}} ile biten bir geçmişe',
    short_one: 'yalnızca 1 aylık geçmişe',
    short_other: 'yalnızca {{count}} aylık geçmişe',
    high: '{{count}} aylık istikrarlı bir geçmişe',
    medium: '{{count}} aylık, biraz değişken bir geçmişe',
    low: '{{count}} aylık, çok değişken bir geçmişe',
  },
};

export const working = {
  titles: {
    seasonal: 'Baz tutar: aynı ay',
    weighted3: 'Baz tutar: ağırlıklı ortalama',
    trend: 'Eğilim',
    result: 'Baz tutar × eğilim',
    repricing: 'Eski faturaların yeni fiyatla karşılığı',
    price: 'Girdiğiniz fiyat',
    steady: 'Sabit fatura',
    repeat: 'Son fatura',
    seasons: 'Mevsim payları',
    recent: 'Son faturaların düzeyi',
    year: 'Son bir yılın düzeyi',
    rise: 'Kalıcı artış',
    blend: 'İki düzeyin birleşimi',
    share: 'Düzey × mevsim payı',
    change: 'Değişim',
  },
  seasonal: 'Başlangıç noktası, bir yıl önceki aynı aydır.',
  seasonalOld:
    'Başlangıç noktası, faturası olan en yakın {{month}} ayıdır; bu da {{years}} yıl öncedir.',
  single:
    'Önceki yıllarda {{month}} faturası olmadığı için, faturası olan tek ay başlangıç noktasıdır.',
  weighted:
    'Önceki yıllarda {{month}} faturası olmadığı için faturası olan son {{months}} ayın ortalaması alınır; en yeni ay en çok ağırlığı taşır.',
  gaps: 'Faturası olmayan aylar sıfır sayılmaz, atlanır.',
  weight: '{{period}}, ağırlık {{weight}}',
  trendShort_one:
    'Henüz eğilim yok. Faturası olan üç ay ve bir yıl önceki aynı üç ay gerekir; şimdilik yalnızca bir ay var.',
  trendShort_other:
    'Henüz eğilim yok. Faturası olan üç ay ve bir yıl önceki aynı üç ay gerekir; şimdilik yalnızca iki ay var.',
  trendMissing_one:
    'Henüz eğilim yok. Faturası olan son üç ay, bir yıl önceki aynı aylarla karşılaştırılır; {{months}} için fatura yok.',
  trendMissing_other:
    'Henüz eğilim yok. Faturası olan son üç ay, bir yıl önceki aynı aylarla karşılaştırılır; {{months}} için fatura yok.',
  trendCompares: 'Faturası olan son üç ay, bir yıl önceki aynı aylarla karşılaştırılır.',
  recentSum: 'Son üç ayın toplamı',
  earlierSum: 'Bir yıl önceki toplam',
  trendZeroBase: 'Önceki ayların toplamı sıfır olduğu için eğilim ölçülemez.',
  withinCap: 'Bu değer ±%20 sınırının içinde olduğu için olduğu gibi kullanılır.',
  cappedRise: 'Bu artış sınırı aştığı için +%20 kullanılır.',
  cappedFall: 'Bu düşüş sınırı aştığı için −%20 kullanılır.',
  result: 'Eğilim baz tutara uygulanır ve sonuç iki ondalık basamağa yuvarlanır.',
  change: 'Tahmin, faturası olan son ayla ({{period}}) karşılaştırılır.',
  changeFlat:
    'Tahmin, faturası olan son aydan ({{period}}) en çok %2 farklı olduğu için sabit sayılır.',
  changeFromZero:
    'Faturası olan son ayın ({{period}}) tutarı sıfır olduğu için yüzde hesaplanamaz; değişim sabit gösterilir.',
};

export const confidence = {
  title: 'Güven',
  high: 'Yüksek',
  medium: 'Orta',
  low: 'Düşük',
  meaning:
    'Güven, tahminin ne kadar doğru olduğunu değil, son aylarınızın birbirine ne kadar benzediğini ölçer. Her kış yükselen bir doğalgaz faturası iyi tahmin edilse bile Düşük çıkar.',
  months: 'Kullanılan ay',
  mean: 'Ortalama',
  spread: 'Standart sapma',
  floored: 'Standart sapma ortalamadan büyük olduğu için puan 0 olur.',
  allZero: 'Bütün aylar sıfır olduğu için değişkenlik yoktur ve puan 100 olur.',
  limited: 'Üç aydan az veri varken güven en fazla 40 olabilir.',
  ahead_one: 'Bu fatura tahmin ayından bir ay sonra geleceği için {{loss}} puan düşülür.',
  ahead_other: 'Bu fatura tahmin ayından {{count}} ay sonra geleceği için {{loss}} puan düşülür.',
  labels: '70 ve üzeri Yüksek, 40 ile 69 arası Orta, 40’ın altı Düşük sayılır.',
};

export const range = {
  title: 'Olası aralık',
  usually: 'Genellikle {{low}} ile {{high}} arası',
  tooFew: 'Henüz aralık yok. Bunun için faturası sıfırdan büyük altı ay gerekir.',
  noWidth: 'Bu fatura hemen her zaman tahmin edildiği gibi geldiği için aralık gösterilmiyor.',
  givenPrice: 'Tahmin sizin girdiğiniz fiyat olduğu için aralık yok.',
  replayed:
    'Faturası olan son {{count}} ayın her biri, yalnızca kendinden önceki aylara bakılarak yeniden tahmin edildi. Bunların beşte dördünde tahmin ile fatura arasındaki oran en çok {{factor}} kat oldu.',
  deciding:
    'Bu oran {{period}} dönemine ait; küçükten büyüğe dizilen {{count}} oranın içinde {{rank}}. sırada.',
};

export const caveat = {
  noWinter: {
    short: 'Henüz kış faturası yok',
    full: 'Henüz hiç kış faturası girilmediği için soğuk aylar tahminden çok daha pahalı gelebilir.',
  },
  oldBills: {
    short: 'Son fatura: {{period}}',
    full: 'Son fatura {{period}} dönemine ait; o günden beri fiyatlar değişmiş olabilir. Tahmini güncellemek için yeni bir fatura girin.',
  },
};

export const accuracy = {
  title: 'İsabet',
  score: '100 üzerinden puan',
  noScore: 'Puan',
  notEnough: 'yeterli veri yok',
  restsOn_one: 'Faturası girilmeden önce dondurulan son tahmine dayanır.',
  restsOn_other: 'Her biri faturası girilmeden önce dondurulan son {{count}} tahmine dayanır.',
  formula: 'Puan, faturaya göre ortalama yüzde sapmanın 100’den çıkarılmasıyla bulunur.',
  firstScore:
    'İlk puanı {{period}} faturanız verecek. Yalnızca fatura bilinmeden önce yapılan tahminler sayılır.',
  noneWhileStopped: 'Sona eren bir fatura tahmin edilmediği için puanlanacak bir şey yok.',
  result: 'Tahmin {{forecast}}, gerçekleşen {{actual}}: {{miss}} sapma.',
  resultZero: 'Tahmin {{forecast}}, gerçekleşen {{actual}}. Sıfır tutarlı fatura puanlanmaz.',
  overTime: 'Zaman içinde isabet',
  overTimeLocked: 'Geçmiş her tahmini faturasıyla yan yana görün.',
  overTimeEmpty: 'Her tahmin, ayı geldiğinde burada görünür.',
  chart: 'Her faturadan sonraki isabet. {{scores}}',
  forecast: 'Tahmin',
  actual: 'Gerçek',
  miss: 'Sapma',
  noBill: 'Sayılmadı: fatura yok',
  zeroBill: 'Sayılmadı: fatura sıfır',
};

export const backtest = {
  title: 'Geriye dönük test',
  score: 'Test puanı',
  meaning_one:
    'Bugünkü yöntemin son faturanızda nasıl sonuç vereceğini gösterir. Sonradan hesaplandığı için isabet sayılmaz.',
  meaning_other:
    'Bugünkü yöntemin son {{count}} faturanızda nasıl sonuç vereceğini gösterir. Sonradan hesaplandığı için isabet sayılmaz.',
  none: 'Bu test için ilk aydan sonra sıfırdan büyük bir fatura gerekir.',
  months: 'Yeniden hesaplanan aylar',
};
