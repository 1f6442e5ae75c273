export const exporting = {
  bills: 'Faturalar',
  title: 'Faturalar: {{profile}}',
  byCategory: 'Kategori toplamları',
  billCount: 'Fatura sayısı',
  empty: 'Dışa aktarılacak fatura yok. Başka bir yıl seçin ya da önce fatura ekleyin.',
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
