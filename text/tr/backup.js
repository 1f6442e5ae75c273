const DAMAGED = 'Bu yedek bozuk:';
const RECORD = '{{position}}. $t(backup.record.{{list}})';

export const backup = {
  record: {
    profiles: 'profil',
    categories: 'kategori',
    bills: 'fatura',
    snapshots: 'kayıtlı tahmin',
    budgets: 'bütçe',
    importMappings: 'kayıtlı sütun eşleştirmesi',
    payees: 'alıcı',
  },
  tooLarge: 'Bu dosya çok büyük. Bir yedek en fazla {{limit}} MB olabilir.',
  unreadable: 'Bu dosya bir yedek değil ya da eksik kalmış. Yedeğin .json dosyasını seçin.',
  notBackup: 'Bu dosya bir Fatura Tahmini yedeği değil.',
  newer:
    'Bu yedek uygulamanın daha yeni bir sürümüyle alınmış. Geri yüklemek için uygulamayı güncelleyin.',
  unknownVersion: 'Uygulama bu yedeğin biçim sürümünü ({{version}}) okuyamıyor.',
  badPart: `${DAMAGED} “{{field}}” bölümü eksik ya da geçersiz.`,
  badField: `${DAMAGED} ${RECORD} için “{{field}}” alanı eksik ya da geçersiz.`,
  duplicate: `${DAMAGED} ${RECORD} daha önceki bir kaydın tekrarı.`,
  unknownProfile: `${DAMAGED} ${RECORD} dosyada bulunmayan bir profile ait.`,
  unknownCategory: `${DAMAGED} ${RECORD} kendi profilinde bulunmayan bir kategoriye ait.`,
  openSnapshot: `${DAMAGED} ${RECORD}, o ayın faturası girildiği hâlde kesinleşmemiş.`,
  noProfile: `${DAMAGED} içinde hiç profil yok.`,
  tooManyCategories: `${DAMAGED} bir profil {{limit}} kategori sınırını aşıyor.`,
  tooLargeToWrite:
    'Yedek alınmadı: {{limit}} MB sınırını aşacağı için geri yüklenemezdi. Faturalarınızı dışa aktarın ya da artık kullanmadığınız bir profili silin.',
  unwritable:
    'Yedek alınmadı: kayıtlarınızdan biri bu yedekten geri yüklenemezdi. Bir kopya saklamak için faturalarınızı dışa aktarın.',
};

export const capacity = {
  bills:
    'Her zaman yedek alınabilmesi için uygulama toplam en fazla {{limit, number}} fatura tutar. Bazılarını ya da artık kullanmadığınız bir evi silin.',
  notes:
    'Her zaman yedek alınabilmesi için uygulama toplam en fazla {{limit}} MB not tutar. Not eklemeyin ya da bazı notları kısaltın.',
};
