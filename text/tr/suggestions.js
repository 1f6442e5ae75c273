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
    spaced: 'Faturaları şu aylarda geldi: {{months}}. Ne sıklıkla geliyor?',
    sameMonths: 'Son iki yılda hep aynı aylarda geldi. Düzeni bu mu?',
  },
  stopped: {
    alone: 'Diğer faturalar gelmeye devam etti, ama bunun sonuncusu {{period}} dönemine ait.',
    withOthers: 'Son faturası {{period}} dönemine ait; bütün kayıtlarınız o sıralarda bitiyor.',
    answers: { stop: 'Sona erdi', keep: 'Hâlâ ödüyorum' },
  },
  oneOff: {
    month:
      '{{period}} faturası {{amount}} geldi. Bu, beklenen tutarın ({{expected}}) {{times}} katı.',
    bill: '{{amount}} tutarındaki bir faturayla {{period}} toplamı, beklenenin ({{expected}}) {{times}} katına çıktı.',
    answers: { oneOff: 'Tek seferlik', keep: 'Tekrarlayabilir' },
  },
  heating: {
    why: 'Mevsim etkisini gösterecek bir yıllık fatura henüz yok. Evi bununla mı ısıtıyorsunuz?',
    answers: { heats: 'Evet, ısınma için', keep: 'Hayır' },
  },
  newPrice: {
    why_one: 'Son faturanız {{amount}} geldi, oysa standart formül {{standard}} bekliyor.',
    why_other:
      'Son {{count}} faturanız hep {{amount}} civarında geldi, oysa standart formül {{standard}} bekliyor.',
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
