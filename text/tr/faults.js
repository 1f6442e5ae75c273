export const amount = {
  empty: 'Tutarı girin.',
  invalid: 'Geçerli bir tutar girin; örneğin 1.250,40.',
  negative: 'Tutar eksi olamaz.',
  decimals: 'En fazla iki ondalık basamak kullanın. Binlik tutarları 3250 ya da 3.250 gibi yazın.',
  tooLarge: 'Tutar en fazla 9.999.999,99 olabilir.',
  zero: 'Sınır sıfırdan büyük olmalı.',
};

export const period = {
  invalid: 'Bu geçerli bir ay değil.',
  tooEarly: 'Ocak 1970’ten öncesi girilemez.',
  future: 'İçinde bulunduğumuz aydan sonrası girilemez.',
  beforeLine:
    'Bu ay, kalemin başlangıcından önce. İlk fiyatı değiştirmek için tutarını düzenleyin.',
};

export const note = { tooLong: 'Not en fazla 500 karakter olabilir.' };

export const categoryName = {
  empty: 'Kategori için bir ad girin.',
  tooLong: 'Kategori adı en fazla 30 karakter olabilir.',
  taken: 'Bu adda bir kategori zaten var.',
};

export const profileName = {
  empty: 'Profil için bir ad girin.',
  tooLong: 'Profil adı en fazla 40 karakter olabilir.',
  taken: 'Bu adda bir profil zaten var.',
};

export const refused = {
  tooManyCategories: 'Bir evde en fazla 200 kategori olabilir.',
  importedCategories:
    'Bu dosyayla evin 200 kategori sınırı aşılır. Kategori sütununun doğru seçildiğini kontrol edin.',
  categoryHasBills: 'Bu kategoride faturalar var. Ancak kayıtlarıyla birlikte silinebilir.',
  categoryGone: 'Bu kategori artık yok.',
  billGone: 'Bu fatura artık yok.',
  lastProfile: 'Son profil silinemez.',
  tooManyLines:
    'Bir kategoride en fazla 20 kalem olabilir. Birini kaldırın ya da başka bir kategori kullanın.',
  tooManyPriceChanges:
    'Bir faturada en fazla 120 fiyat değişikliği olabilir. Önce eskilerden birini kaldırın.',
  questionGone: 'Soru sorulduktan sonra faturalar değiştiği için yanıt uygulanmadı.',
};

export const lineName = { tooLong: 'Ad en fazla 30 karakter olabilir.' };
