export const importing = {
  empty: 'Bu dosya boş.',
  noRows: 'Burada hiç fatura satırı yok.',
  tooLarge: 'Bu dosya {{limit}} MB sınırını aşıyor. Daha küçük dosyalara bölün.',
  tooLargeUnzipped:
    'Bu çalışma kitabı açıldığında {{limit}} MB sınırını aşıyor. Faturaları yeni bir kitaba kopyalayın ya da CSV olarak kaydedin.',
  tooManyRows: 'Bu dosya {{limit, number}} satır sınırını aşıyor. Daha küçük dosyalara bölün.',
  notSpreadsheet:
    'Adı ne olursa olsun, bu bir CSV ya da Excel dosyası değil. Faturaları bir tablo uygulamasından .csv ya da .xlsx olarak kaydedin.',
  notWorkbook:
    'Bu dosyanın uzantısı Excel, ama içeriği Excel değil. Metin dosyasıysa uzantısını .csv yapın.',
  notCsv:
    'Bu dosyanın uzantısı .csv, ama içeriği bir çalışma kitabı. Uzantısını .{{format}} yapın.',
  notText:
    'Bu dosya metin değil ya da kodlaması tanınmıyor. CSV UTF-8 ya da .xlsx olarak yeniden kaydedin.',
  encoding:
    'Bu dosyanın metin kodlaması UTF-8 olmadığı için bazı harfler bozuk çıkar. Türkçe (windows-1254) ya da Batı Avrupa (windows-1252) kodlamasını seçin.',
  excel95: 'Bu dosya Excel 95 biçiminde. .xlsx ya da .csv olarak kaydedip onu içe aktarın.',
  password: 'Bu çalışma kitabı parolayla korunuyor. Parolasız bir kopyasını kaydedip onu aktarın.',
  damaged: 'Bu çalışma kitabı bozuk ya da yarım kalmış. Yeniden indirin ya da kaydedin.',
  openQuote:
    '{{row}}. satırda düzgün kapatılmamış bir tırnak (") var; dosya yarım kalmış olabilir. Düzeltip tekrar deneyin.',
  oneColumn: 'Bu dosyada tek sütun var. Değerler sekme, noktalı virgül ya da virgülle ayrılmalı.',
  noSheet: '“{{value}}” adında bir sayfa yok. Sayfalar: {{sheets}}.',

  needDate:
    'Tarih sütununu ya da yıl ve ay sütunlarını seçin. Aylar yan yana değil, alt alta yazılmış olmalı.',
  needYear: 'Ay sütunuyla birlikte yıl sütununu da seçin.',
  needMonth: 'Yıl sütunuyla birlikte ay sütununu da seçin.',
  needAmount: 'Bir tutar sütunu seçin.',
  needOneAmount: 'Kategori sütunu varken yalnızca bir tutar sütunu seçin.',
  needCategory: '{{column}}. sütundaki tutarlara bir kategori verin ya da kategori sütununu seçin.',
  needShorterCategory: '{{column}}. sütunun kategori adı en fazla {{limit}} karakter olabilir.',
  columnTwice: '{{column}}. sütun iki kez seçilmiş. Her sütunu tek bir alan için kullanın.',
  askOrder:
    '{{row}}. satırdaki “{{value}}” tarihinde önce gün de gelmiş olabilir, ay da. Tarih sırasını seçin.',
  askDecimal:
    '{{row}}. satırdaki “{{value}}” tutarındaki işaret binlik de olabilir, ondalık da. Ondalık işaretini seçin.',

  row: {
    total: '“{{value}}” bir fatura değil, özet satırı.',
    extraCell:
      '“{{value}}” değeri sütunlara fazla geliyor. İçinde ayırıcı geçen değerleri tırnak içine alın.',
    date: {
      empty: 'Tarih eksik.',
      noYear: '“{{value}}” ayının yanında yıl yok.',
      invalid: '“{{value}}” geçerli bir tarih değil.',
      tooEarly: '“{{value}}” tarihi Ocak 1970’ten önce.',
      future: '“{{value}}” tarihi içinde bulunduğumuz aydan sonra.',
    },
    amount: {
      empty: 'Tutar eksik.',
      invalid: '“{{value}}” geçerli bir tutar değil.',
      negative: '“{{value}}” tutarı eksi.',
      tooLarge: '“{{value}}” tutarı 9.999.999,99 sınırını aşıyor.',
    },
    category: {
      empty: 'Kategori eksik.',
      tooLong: '“{{value}}” kategori adı 30 karakterden uzun.',
    },
    note: { tooLong: '“{{value}}” notu 500 karakterden uzun.' },
  },

  billsRead: 'Okunan fatura: {{bills, number}}. Hata: {{errors, number}}.',
};
