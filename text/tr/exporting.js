export const exporting = {
  bills: 'Faturalar',
  title: 'Faturalar: {{profile}}',
  byCategory: 'Kategori toplamları',
  billCount: 'Fatura sayısı',
  empty: 'Dışa aktarılacak fatura yok. Başka bir yıl seçin ya da önce fatura ekleyin.',
};
