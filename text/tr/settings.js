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
