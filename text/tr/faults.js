export const amount = {
  empty: 'Tutarı girin.',
  invalid: 'Bu bir tutar değil. 1.250,40 gibi yazın.',
  negative: 'Tutar eksi olamaz.',
  decimals: 'En fazla iki ondalık basamak kullanın. Binler için 3250 ya da 3.250 yazın.',
  tooLarge: 'Tutar en fazla 9.999.999,99 olabilir.',
  zero: 'Sınır sıfırdan büyük olmalı.',
};

export const period = {
  invalid: 'Bu geçerli bir ay değil.',
  tooEarly: 'En erken ay Ocak 1970 olabilir.',
  future: 'İçinde bulunduğumuz aydan sonrası girilemez.',
};

export const note = { tooLong: 'Not en fazla 500 karakter olabilir.' };

export const priceChange = {
  invalid: 'Bu fiyat değişikliği kaydedilemez.',
  outOfRange: '−%99 ile +%1.000 arasında bir oran girin.',
  tooMany: 'Bir kategoride en fazla 120 fiyat değişikliği olabilir. Önce eskilerden birini silin.',
};

export const categoryName = {
  empty: 'Kategoriye bir ad verin.',
  tooLong: 'Kategori adı en fazla 30 karakter olabilir.',
  taken: 'Bu adda bir kategori zaten var.',
};

export const profileName = {
  empty: 'Profile bir ad verin.',
  tooLong: 'Profil adı en fazla 40 karakter olabilir.',
  taken: 'Bu adda bir profil zaten var.',
};

export const refused = {
  tooManyCategories: 'Bir profilde en fazla 200 kategori olabilir.',
  importedCategories:
    'Bu dosya profili 200 kategori sınırının üzerine çıkarır. Kategori sütununun doğru seçildiğini kontrol edin.',
  categoryHasBills: 'Bu kategoride faturalar var. Kayıtlarıyla birlikte silin ya da saklayın.',
  categoryGone: 'Bu kategori artık yok.',
  billGone: 'Bu fatura artık yok.',
  lastProfile: 'Son profil silinemez.',
};
