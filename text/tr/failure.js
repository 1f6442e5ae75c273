export const failure = {
  openTitle: 'Kayıtlarınız açılamadı',
  open: 'Hiçbir şey silinmedi ya da sıfırlanmadı. Cihazda boş yer olduğundan emin olup tekrar deneyin.',
  newer:
    'Kayıtlar bu uygulamanın daha yeni bir sürümüyle kaydedilmiş. Açmak için uygulamayı güncelleyin. Hiçbir şey değişmedi.',
  otherTab: 'Uygulama başka bir sekmede açık. O sekmeyi kapatıp tekrar deneyin.',
  screenTitle: 'Bu ekran gösterilemedi',
  screen: 'Kayıtlarınız güvende.',
};
