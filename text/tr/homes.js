export const homes = { title: 'Evleriniz', switch: 'Ev değiştir' };

export const sample = {
  open: 'Örnek bir eve göz at',
  label: 'Örnek ev (temsilî)',
  remove: 'Örneği kaldır',
  ownTitle: 'Kendi faturalarınıza geçelim mi?',
  ownHint: 'Faturalarınız bu örneklere karışmaz, kendi evinize kaydedilir.',
  leave: 'Örneği kaldır ve başla',
};

export const homeSettings = {
  title: 'Bu evin tahminleri',
  method: 'Tahmin neyi izlesin?',
  mixed_one: '1 kategoride son faturalar, diğerlerinde geçen yıl',
  mixed_other: '{{count}} kategoride son faturalar, diğerlerinde geçen yıl',
  about: {
    standard: 'Her yıl benzer giden faturalar için. Yeni fiyatın yansıması aylar alır.',
    adaptive: 'Yeni fiyata hemen uyar, mevsimleri de hesaba katar.',
  },
  methodHint: 'Bu evin değişen bütün faturalarında ve sonradan eklediklerinizde geçerli olur.',
  freshStart: 'Yeni başlangıç (taşınma)',
  noFreshStart: 'Belirlenmedi',
  from: '{{period}} ve sonrası',
  fromForSome_one: '1 kategoride {{period}} ve sonrası',
  fromForSome_other: '{{count}} kategoride {{period}} ve sonrası',
  freshStartHint:
    'Yeni evdeki ilk ayı seçin. Bir kategoriye o aydan itibaren fatura girilince daha eskileri tahmine katılmaz. Eski faturalar Kayıtlar’da ve Analiz’de kalır.',
  removeFreshStart: 'Yeni başlangıcı kaldır',
};

export const inflation = {
  title: 'Fiyat artışı',
  rate: 'Yılda yaklaşık {{percent}}',
  none: 'Hesaba katılmıyor',
  label: 'Yıllık yüzde',
  hint: 'Değişen faturalar, ait oldukları ayın fiyatlarıyla tahmin edilir. Hep aynı gelenler yalnızca kendi zamlarıyla artar.',
  remove: 'Fiyatlar artmıyor',
  empty: 'Yüzdeyi girin.',
  invalid: '0’dan büyük, en fazla 200 olan bir yüzde girin; örneğin 35.',
};
