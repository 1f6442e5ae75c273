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
    none: 'Yalnızca {{period}} için fatura olduğundan o ay ({{baseline}}) baz alındı; henüz eğilim yok.',
  },
  steady:
    'Bu fatura iki zam arasında aynı kaldığı için {{period}} tutarı ({{amount}}) aynen alındı.',
  repeat:
    'Mevsim etkisini görmek için bir yıllık fatura gerekiyor; şimdilik {{period}} tutarı ({{amount}}) aynen alındı.',
  level: {
    own: 'Ortalama bir ay şu sıralar {{level}} civarında tutuyor; faturalarınıza göre {{month}} ayı bunun {{share}} kadarı oluyor. Tahmin {{history}} dayanıyor.',
    heating:
      'Ortalama bir ay {{level}} civarında tutuyor; tipik bir ısınma faturasında {{month}} ayı bunun {{share}} kadarı oluyor. Tahmin {{history}} dayanıyor.',
    even: 'Son bir yıldaki faturaların ortalaması ({{level}}) baz alındı; tahmin {{history}} dayanıyor.',
  },
  price: '{{period}} ve sonrası için girdiğiniz fiyat.',
  oldPrices:
    'Henüz eğilim olmadığı için o günden beri gelen zamlar bu tutara yansımıyor. Zam geldiyse fiyat değişikliği ekleyin.',
  stopped: 'Bu fatura sona erdiği için tahmine katılmıyor.',
  onlyOneOffs: 'Buradaki bütün faturalar tek seferlik olduğu için tahmin yapılmıyor.',
  notDue: 'beklenmiyor',
  leftOut: 'katılmıyor',
  history: {
    seasonal: '{{count}} aylık, mevsime göre değişen bir geçmişe',
    old: '{{period}} ile biten bir geçmişe',
    short_one: 'yalnızca 1 aylık geçmişe',
    short_other: 'yalnızca {{count}} aylık geçmişe',
    high: '{{count}} aylık istikrarlı bir geçmişe',
    medium: '{{count}} aylık, biraz değişken bir geçmişe',
    low: '{{count}} aylık, çok değişken bir geçmişe',
  },
  seen: 'Bir yıl önceki {{period}} tutarı ({{amount}}) aynen alındı.',
  scaled: '{{billed}}, yeni fiyatlarla {{amount}}',
  atNewPrices: 'yeni fiyatlarla {{amount}}',
  oneLine: 'Her seferinde aynı tutar: {{lines}}.',
  lines: '{{month}} ayında ödenecekler: {{lines}}.',
  occasional:
    'Bu fatura ara sıra geldiği için belli bir ayda beklenmez. Önümüzdeki yıl için son 12 ayın toplamı bir kez sayılır.',
  noLines:
    'Bu fatura için önümüzdeki 12 ayda ödenecek bir şey yazılı değil. Ödediklerinizi “Bu fatura hakkında” sayfasından ekleyin.',
  bills: {
    seasonal: 'mevsime göre değişen {{count}} faturaya',
    short_one: 'yalnızca 1 faturaya',
    short_other: 'yalnızca {{count}} faturaya',
    high: 'birbirine yakın {{count}} faturaya',
    medium: 'biraz değişken {{count}} faturaya',
    low: 'çok değişken {{count}} faturaya',
  },
};

export const working = {
  titles: {
    seasonal: 'Baz tutar: aynı ay',
    weighted3: 'Baz tutar: ağırlıklı ortalama',
    trend: 'Eğilim',
    result: 'Baz tutar × eğilim',
    repricing: 'Önceki ayların yeni fiyatlarla karşılığı',
    price: 'Girdiğiniz fiyat',
    steady: 'Pek değişmeyen fatura',
    repeat: 'Son ay',
    seasons: 'Mevsim payları',
    recent: 'Son faturaların düzeyi',
    year: 'Son bir yılın düzeyi',
    blend: 'İki düzeyin birleşimi',
    share: 'Düzey × mevsim payı',
    change: 'Değişim',
    seen: 'Geçen yılın aynı ayı',
    lines: 'Ödenecekler',
  },
  seasonal: 'Başlangıç noktası, bir yıl önceki aynı aydır.',
  seasonalOld:
    'Başlangıç noktası, faturası olan en yakın {{month}} ayıdır; bu da {{years}} yıl öncedir.',
  single:
    'Önceki yıllara ait {{month}} faturası yok; bu yüzden eldeki tek ay başlangıç noktasıdır.',
  weighted:
    'Önceki yıllara ait {{month}} faturası yok; bu yüzden faturası olan son {{months}} ayın ortalaması alınır. En yeni ayın ağırlığı en yüksektir.',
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
  withinCap: 'Bu değer ±%20 sınırını aşmadığı için aynen kullanılır.',
  cappedRise: 'Bu artış, sınırı aştığı için +%20 kullanılır.',
  cappedFall: 'Bu düşüş, sınırı aştığı için −%20 kullanılır.',
  result: 'Eğilim baz tutara uygulanır ve sonuç iki ondalık basamağa yuvarlanır.',
  change: 'Tahmin, faturası olan son ayla ({{period}}) karşılaştırılır.',
  changeFlat:
    'Tahmin, faturası olan son aydan ({{period}}) en fazla %2 farklı olduğu için sabit sayılır.',
  changeFromZero:
    'Faturası olan son ayın ({{period}}) tutarı sıfır olduğu için yüzde hesaplanamaz; değişim sabit gösterilir.',
};

export const confidence = {
  title: 'Güven',
  high: 'Yüksek',
  medium: 'Orta',
  low: 'Düşük',
  meaning:
    'Güven, tahminin ne kadar doğru olduğunu değil, son aylarınızın birbirine ne kadar benzediğini ölçer. Her kış yükselen doğalgaz faturası iyi tahmin edilse bile güveni Düşük çıkar.',
  months: 'Ay sayısı',
  mean: 'Ortalama',
  spread: 'Standart sapma',
  floored: 'Standart sapma ortalamadan büyük olduğu için puan 0 olur.',
  allZero: 'Bütün aylar sıfır olduğu için değişkenlik yoktur ve puan 100 olur.',
  limited: 'Üç aydan az veri varken güven en fazla 40 olabilir.',
  ahead_one: 'Bu fatura tahmin ayından bir ay sonra geleceği için {{loss}} puan düşülür.',
  ahead_other: 'Bu fatura tahmin ayından {{count}} ay sonra geleceği için {{loss}} puan düşülür.',
  labels: '70 ve üzeri Yüksek, 40 ile 69 arası Orta, 40’ın altı Düşük sayılır.',
  meaningFixed:
    'Güven, son aylarınızın yazdığınız tutarlara ne kadar uyduğunu ölçer. Her ay bu tahmine oranlandığı için planlanmış zamlar ve yıllık ödemeler puanı düşürmez.',
  why: {
    short: 'yeni',
    seasonal: 'mevsimlik',
    medium: 'uzak',
    high: 'uzak',
    low: 'dalgalı',
  },
};

export const range = {
  title: 'Olası aralık',
  usually: 'Genellikle {{low}} ile {{high}} arası',
  tooFew: 'Henüz aralık yok. Bunun için faturası sıfırdan büyük altı ay gerekir.',
  noWidth: 'Bu fatura hemen her zaman tahmin edildiği gibi geldiği için aralık gösterilmiyor.',
  givenPrice: 'Tahmin sizin verdiğiniz bir tutar olduğu için aralık yok.',
  replayed:
    'Faturası olan {{count}} ayın her biri, yalnızca kendinden önceki aylara bakılarak yeniden tahmin edildi. Bunların beşte dördünde tahmin ile fatura arasındaki fark {{factor}} katı aşmadı.',
  deciding:
    'Bu oran {{period}} dönemine ait; {{count}} oran küçükten büyüğe dizilince {{rank}}. sırada yer alıyor.',
  narrowed: 'Yalnızca bu ayla aynı yoldan tahmin edilen aylar sayıldı.',
  brief: 'Genelde {{low}}–{{high}}',
};

export const caveat = {
  noWinter: {
    short: 'Henüz kış faturası yok',
    full: 'Henüz kış faturası girilmedi; soğuk aylarda fatura tahminden çok daha yüksek gelebilir.',
  },
  oldBills: {
    short: 'Son fatura: {{period}}',
    full: 'Son fatura {{period}} dönemine ait; o günden beri fiyatlar değişmiş olabilir. Tahmini güncellemek için yeni bir fatura girin.',
  },
  seenOnce: {
    short: 'Bir kez görülen tutara dayanıyor',
    full: 'Bu tahmin, yalnızca bir kez gelmiş bir tutarı yineliyor. Her ay gelmeyecekse “Bu fatura hakkında” sayfasında belirtin.',
  },
  unknownPrice: {
    short: 'Kampanya sonrası fiyat belirsiz',
    full: 'Kampanya ya da taahhüt sonrasındaki fiyat henüz belli olmadığı için eskisi sayılıyor.',
  },
};

export const accuracy = {
  title: 'İsabet',
  score: '100 üzerinden puan',
  noScore: 'Puan',
  notEnough: 'yeterli veri yok',
  restsOn_one: 'Fatura girilmeden önce kaydedilmiş tek tahmine dayanır.',
  restsOn_other: 'Faturalar girilmeden önce kaydedilmiş son {{count}} tahmine dayanır.',
  formula: 'Her tahminin faturadan yüzde kaç saptığına bakılır; ortalaması 100’den çıkarılır.',
  firstScore:
    'İlk puan, {{period}} faturanızı girdiğinizde hesaplanacak. Yalnızca fatura bilinmeden önce yapılan tahminler sayılır.',
  result: 'Tahmin {{forecast}}, gerçekleşen {{actual}}: {{miss}} sapma.',
  resultZero: 'Tahmin {{forecast}}, gerçekleşen {{actual}}. Sıfır tutarlı fatura puanlanmaz.',
  overTime: 'Zaman içinde isabet',
  overTimeEmpty: 'Her tahmin, ayı geldiğinde burada görünür.',
  chart: 'Her faturadan sonraki isabet. {{scores}}',
  forecast: 'Tahmin',
  actual: 'Gerçek',
  miss: 'Sapma',
  noBill: 'Sayılmadı: fatura yok',
  setAside: 'Sayılmadı: faturalar taşındı',
  zeroBill: 'Sayılmadı: fatura sıfır',
  nothingToScore: 'Bu fatura tahmin edilmediği için puanlanacak bir şey yok.',
};

export const backtest = {
  title: 'Geriye dönük test',
  score: 'Test puanı',
  meaning_one:
    'Bugünkü yöntemin son faturanızı ne kadar tutturacağını gösterir. Sonradan hesaplandığı için isabet puanına katılmaz.',
  meaning_other:
    'Bugünkü yöntemin son {{count}} faturanızı ne kadar tutturacağını gösterir. Sonradan hesaplandığı için isabet puanına katılmaz.',
  none: 'Bu test için ilk aydan sonra sıfırdan büyük bir fatura gerekir.',
  months: 'Yeniden tahmin edilen aylar',
  notForFixed: 'Tutarını sizin yazdığınız faturalarda bu test yapılmaz.',
};
