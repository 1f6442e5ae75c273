export const rhythm = {
  monthly: 'Her ay',
  every: '{{interval}} ayda bir',
  yearly: 'Yılda bir, {{month}} ayında',
  onlyIn: 'Yalnızca {{months}}',
  notIn: '{{months}} hariç her ay',
};

export const suggestion = {
  schedule: {
    single: 'Şimdiye kadar tek fatura var: {{period}}. Ne sıklıkla geliyor?',
    spaced: 'Bu fatura {{months}} aylarında geldi. Ne sıklıkla geliyor?',
    sameMonths: 'Son iki yılda hep aynı aylarda geldi. Her yıl böyle mi geliyor?',
  },
  stopped: {
    alone: 'Diğer faturalar gelmeye devam etti ama bu fatura en son {{period}} için girildi.',
    withOthers: 'En son {{period}} için girildi; bütün kayıtlarınız o sıralarda bitiyor.',
    answers: { stop: 'Sona erdi', keep: 'Hâlâ ödüyorum' },
  },
  oneOff: {
    month:
      '{{period}} faturası {{amount}} geldi. Bu, normal tutarın ({{expected}}) {{times}} katı.',
    bill: '{{amount}} tutarındaki bir faturayla {{period}} toplamı, normalin ({{expected}}) {{times}} katına çıktı.',
    answers: { oneOff: 'Tek seferlik', keep: 'Tekrarlayabilir' },
  },
  heating: {
    why: 'Evi bununla mı ısıtıyorsunuz? Öyleyse tahmin, bir yıllık fatura birikmeden de kışı hesaba katar.',
    answers: { heats: 'Evet, ısıtıyorum', keep: 'Hayır' },
  },
  newPrice: {
    why_one: 'Son faturanız {{amount}} geldi; oysa standart formül {{standard}} bekliyor.',
    why_other:
      'Son {{count}} faturanız hep {{amount}} civarında geldi; oysa standart formül {{standard}} bekliyor.',
    answers: { adaptive: 'Fiyat artık bu', keep: 'Standart formül' },
  },
  adaptive: {
    why: 'Uyarlanan yöntem kullanılsaydı, son {{count}} faturanızdaki sapma {{standard}} yerine {{adaptive}} olurdu.',
    answers: { adaptive: 'Uyarlanan yöntem', keep: 'Standart formül' },
  },
  yearlyRise: {
    why: 'İki yıldır {{month}} ayında zamlanıyor: önce {{first}}, sonra {{last}}. {{period}} için de zam bekliyor musunuz?',
    answers: { rise: 'Evet, {{rise}}', keep: 'Beklemiyorum' },
  },
};
