export const settings = {
  language: 'Dil',
  currency: 'Para birimi',
  relabelled: 'Para birimini değiştirmek yalnızca simgeyi değiştirir. Tutarlar çevrilmez.',
  manage: 'Yönet',
  yourData: 'Verileriniz',
  privacy:
    'Verileriniz yalnızca bu telefonda durur ve bulut yedeklerine girmez. Başka bir telefona taşımak için Yedekleme’yi kullanın.',
};

export const categories = {
  title: 'Kategoriler',
  add: 'Kategori ekle',
  edit: 'Kategoriyi düzenle',
  empty: 'Kategori yok. + ile ekleyin.',
  color: 'Renk',
  colors: {
    orange: 'Turuncu',
    blue: 'Mavi',
    red: 'Kırmızı',
    purple: 'Mor',
    green: 'Yeşil',
    teal: 'Turkuaz',
    pink: 'Pembe',
    grey: 'Gri',
    indigo: 'Lacivert',
    brown: 'Kahverengi',
  },
  delete: 'Kategoriyi sil',
  deleteTitle: '{{name}} silinsin mi?',
  deleteEmpty: 'Hiç faturası yok. Bu işlem geri alınamaz.',
  deleteBilled_one:
    '1 faturası olduğu için ancak kayıtları, bütçesi ve isabet geçmişiyle birlikte silinebilir. Bu işlem geri alınamaz.',
  deleteBilled_other:
    '{{count, number}} faturası olduğu için ancak kayıtları, bütçesi ve isabet geçmişiyle birlikte silinebilir. Bu işlem geri alınamaz.',
  deleteWithRecords: 'Kayıtlarıyla sil',
};

export const profiles = {
  title: 'Profiller',
  hint: 'Her profilin kendi faturaları, kategorileri, bütçeleri ve para birimi vardır. Geçmek istediğinize dokunun.',
  add: 'Profil ekle',
  edit: 'Profili düzenle',
  editNamed: 'Düzenle: {{name}}',
  active: 'Kullanımda',
  delete: 'Profili sil',
  deleteTitle: '{{name}} silinsin mi?',
  deleteBody:
    'Bütün faturaları, kategorileri, bütçeleri ve isabet geçmişi de silinir. Bu işlem geri alınamaz.',
};

export const budgets = {
  title: 'Bütçeler',
  hint: 'Aylık sınır, bu ayın faturalarıyla ve tahminle karşılaştırılır.',
  total: 'Tüm kategoriler',
  unset: 'Sınırı olmayanlar',
  limit: 'Aylık sınır',
  limitOf: 'Sınır {{amount}}',
  spent: '{{month}} harcaması {{amount}}',
  remaining: 'Kalan {{amount}}',
  forecast: '{{nextMonth}} tahmini {{amount}}',
  remove: 'Bütçeyi kaldır',
  overTitle: 'Bütçe aşımı',
  over: {
    actual: 'Bu ayın faturaları: {{amount}} fazla',
    forecast: 'Tahmin: {{amount}} fazla',
  },
};

export const analytics = {
  totalFor: '{{year}} toplamı',
  monthlyTotals: 'Aylık toplamlar',
  average: 'Aylık ortalama',
  averageOver_one: 'Faturası olan tek ayın ortalaması.',
  averageOver_other: 'Faturası olan {{count}} ayın ortalaması.',
  costliest: 'En pahalı ay',
  byCategory: 'Kategoriye göre aylık tutar',
  min: 'En az',
  max: 'En çok',
  mean: 'Ortalama',
  empty: 'Yıllık rakamlarınızı görmek için fatura ekleyin veya içe aktarın',
};

export const exportScreen = {
  title: 'Dışa aktar',
  format: 'Biçim',
  range: 'Dönem',
  allYears: 'Tüm faturalar',
  run: 'Oluştur ve paylaş',
  empty: 'Henüz dışa aktarılacak fatura yok',
  failed: 'Dosya oluşturulamadı. Tekrar deneyin.',
};

export const backupScreen = {
  title: 'Yedekleme',
  backUp: 'Yedekle',
  backUpHint:
    'Bütün profilleri; faturaları, kategorileri, bütçeleri ve isabet geçmişiyle birlikte tek dosyaya kaydeder. Dosya şifrelenmez; güvenli bir yerde saklayın.',
  restore: 'Dosyadan geri yükle',
  restoreHint:
    'Uygulamadaki her şeyi bir yedekle değiştirir. Dosya önce denetlenir ve bir şey değişmeden önce size sorulur.',
  confirmTitle: 'Bütün veriler değiştirilsin mi?',
  confirmBody:
    'Bu yedek {{date}} tarihli.\n\nProfil: {{profiles, number}}\nKategori: {{categories, number}}\nFatura: {{bills, number}}\nBütçe: {{budgets, number}}\nKayıtlı tahmin: {{snapshots, number}}\n\nUygulamadaki her şey bunlarla değiştirilecek.',
  confirm: 'Hepsini değiştir',
  restoring: 'Geri yükleniyor…',
  restored: 'Yedek geri yüklendi.',
  failed: 'Yedek geri yüklenemedi; hiçbir şey değişmedi.',
};

export const pro = {
  title: 'Fatura Tahmini Pro',
  badge: 'Pro',
  once: 'Tek seferlik ödeme, abonelik yok',
  features: {
    projection: 'Ay ay 12 aylık öngörü',
    analytics: 'Yıllık toplamlar, ortalamalar ve uç değerler',
    accuracy: 'Zaman içinde isabet',
    budgets: 'Aşım uyarılı bütçeler',
    export: 'CSV, Excel ya da PDF olarak dışa aktarma',
    backup: 'Yedekleme ve geri yükleme',
    profiles: 'Birden fazla ev için profiller',
  },
  buy: 'Satın al',
  restore: 'Satın alımları geri yükle',
  unlock: 'Pro ile aç',
  status: 'Pro durumu',
  active: 'Pro etkin',
  free: 'Ücretsiz sürüm',
  local: 'Bu sürümde satın alma cihazda yapılır ve ücret alınmaz.',
  unavailable: 'Mağazaya ulaşılamıyor, daha sonra tekrar deneyin',
  nothingToRestore: 'Önceki bir satın alım bulunamadı.',
};
