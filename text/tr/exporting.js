export const exporting = {
  bills: 'Faturalar',
  title: 'Faturalar: {{profile}}',
  byCategory: 'Kategori toplamları',
  billCount: 'Fatura sayısı',
  oneOff: 'Tek seferlik',
  roles: { extra: 'Ek', inPlace: 'Yerine', newPrice: 'Hayır, yeni fiyat' },
  day: 'Gün',
  usage: 'Tüketim',
  unit: 'Birim',
  empty: 'Dışa aktarılacak fatura yok. Başka bir yıl seçin ya da önce fatura ekleyin.',
};

export const exportScreen = {
  title: 'Dışa aktar',
  format: 'Biçim',
  range: 'Dönem',
  allYears: 'Tüm faturalar',
  count_one: '1 fatura dışa aktarılacak.',
  count_other: '{{count, number}} fatura dışa aktarılacak.',
  totalsOnly:
    'Fatura sayısı {{limit, number}} sınırını aştığı için PDF, tek tek faturalar yerine aylık toplamları verir. Tüm faturalar için daha kısa bir aralık, CSV ya da XLSX seçin.',
  run: 'Oluştur ve paylaş',
  empty: 'Henüz dışa aktarılacak fatura yok',
  failed: 'Dosya oluşturulamadı. Tekrar deneyin.',
};
