export const reminders = {
  title: 'Hatırlatmalar',
  remindMe: 'Faturaları hatırlat',
  what: 'Henüz girmediğiniz bir faturanın son gününden iki gün önce saat 09.00’da, eksik fatura varsa da her ayın 3’ünde hatırlatılır. Hatırlatmalar bu telefonda hazırlanır; hiçbir yere veri gönderilmez.',
  openHomeOnly: 'Yalnızca açık olan ev için hatırlatma yapılır.',
  notForSample: 'Örnek ev açıkken hatırlatma yapılmaz.',
  blocked:
    'Bu uygulamanın bildirimleri kapalı olduğu için hatırlatma yapılamıyor. Telefonun ayarlarından izin verin.',
  openSettings: 'Telefon ayarlarını aç',
  phoneOnly:
    'Hatırlatmalar yalnızca telefon uygulamasında çalışır; tarayıcı, sayfa kapalıyken bunları gösteremez. Son ödeme günleri yine de bu ayın sayfasında görünür.',
  failed: 'Hatırlatmalar güncellenemedi. Faturalarınız bundan etkilenmedi.',
  dueDays: 'Son ödeme günleri',
  dueDaysHint: 'Seçtiğiniz gün o ayda yoksa ayın son günü esas alınır.',
  noBills: 'Bir fatura ekledikten sonra son ödeme gününü buradan seçebilirsiniz.',
  dueOne: '{{name}} için son gün {{date}}',
  dueSeveral: '{{bills}} fatura için son gün {{date}}',
  expected: 'Beklenen tutar {{amount}}.',
  bill: '{{name}}: {{amount}}',
  nudge: 'Tahmininiz güncel kalsın diye dokunup eksikleri tamamlayın.',
  inHome: '{{home}} · {{body}}',
};
