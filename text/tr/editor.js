export const editor = {
  add: 'Fatura ekle',
  edit: 'Faturayı düzenle',
  newCategory: 'Yeni kategori…',
  newCategoryName: 'Yeni kategorinin adı',
  amountFor: '{{period}} tutarı',
  noteOptional: 'Not (isteğe bağlı)',
  sameAsLast: 'Öncekiyle aynı ({{amount}})',
  saveAndAdd: 'Kaydet ve yenisini ekle',
  alreadyBilled_one: '{{period}} için zaten {{existing}} tutarında bir {{name}} faturası var.',
  alreadyBilled_other:
    '{{period}} için zaten toplamı {{existing}} olan {{count}} {{name}} faturası var.',
  together: 'Bununla birlikte ayın toplamı {{sum}} olur.',
  slip: {
    high: 'Bu tutar, olağan faturanın ({{usual}}) beş katından fazla. Ondalık işaretini kontrol edin.',
    low: 'Bu tutar, olağan faturanın ({{usual}}) beşte birinden az. Eksik rakam olmasın?',
  },
  saved: '{{name}}, {{period}}: {{amount}} kaydedildi.',
  resumeTitle: '{{name}} yeniden başlasın mı?',
  resumeBody: 'Sona erdi olarak işaretli olduğu için tahmine katılmıyor.',
  resume: 'Yeniden başlat',
  keepStopped: 'Böyle kalsın',
};
