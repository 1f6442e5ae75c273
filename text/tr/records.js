export const recordList = {
  all: 'Tümü',
  filter: 'Kategoriye göre filtrele',
  empty: 'Henüz fatura yok',
  emptyIn: '{{name}} için henüz fatura yok',
  emptyHint: '+ ile ekleyin ya da bir tabloyu içe aktarın.',
  search: 'Faturalarda ara',
  clearSearch: 'Aramayı temizle',
  noMatch: 'Eşleşen fatura yok',
  noMatchIn: '{{name}} için eşleşen fatura yok',
  noMatchHint: 'Kategori adı, notta geçen bir sözcük, tutar, ay ya da yıl yazmayı deneyin.',
  up: '{{month}} ayına göre ↑ {{percent}}',
  down: '{{month}} ayına göre ↓ {{percent}}',
  same: '{{month}} ile aynı',
};

export const marks = {
  unusual: 'Olağan dışı ay: {{how}}',
  high: 'normalin {{times}} katı',
  low: 'beklenenin {{percent}} kadarı',
  extra: 'Tek seferlik, ek',
  inPlace: 'Tek seferlik',
  newPrice: 'Yeni fiyat',
};
