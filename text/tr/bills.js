export const records = {
  all: 'Tümü',
  filter: 'Kategoriye göre süz',
  empty: 'Henüz fatura yok',
  emptyIn: '{{name}} için henüz fatura yok',
  emptyHint: '+ ile ekleyin ya da bir tabloyu içe aktarın.',
  deleted: 'Silindi: {{name}}, {{period}}, {{amount}}',
  undo: 'Geri al',
};
