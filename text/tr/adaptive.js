// The adaptive method's working, and what the user's own knowledge changed.
export const adaptive = {
  steady:
    'Bir faturadan diğerine son {{moves}} geçişin {{level}} tanesinde fark %1’i aşmadı. Bu, geçişlerin en az yarısı olduğu için son fatura aynen alınır.',
  latest: 'Son fatura',
  repeat:
    'Mevsim etkisi, faturalar bir yılı kapsayınca belli olur. O zamana kadar son fatura, kendinden sonraki iki ay için aynen alınır.',
  evenShares:
    'Mevsim etkisi, faturalar bir yılı kapsayınca belli olur. O zamana kadar her ayın payı %100 sayılır.',
  heatingShares:
    'Mevsim etkisi, faturalar bir yılı kapsayınca belli olur. O zamana kadar tipik bir ısınma faturasının payları kullanılır; ortalama bir ay %100’dür.',
  percents:
    'Son beş yılın her faturası, çevresindeki on iki ayın ortalama faturasına bölünüp yüzde olarak yazılır.',
  ownShares:
    'Bir ayın payı, kendi yüzdeleri ile iki komşu ayın ortancalarının (parantez içinde) ortancasıdır. En az %5 olur; hiç veri yoksa %100 sayılır.',
  recent: 'Son faturaların her biri kendi payına bölünerek mevsim etkisinden arındırılır.',
  median: 'Ortancaları',
  recentMean:
    'Düzey, bu ortanca ile en son değerin ortalamasıdır. En son değer, ortancanın en çok iki katı sayılır.',
  year: 'Son on iki ayın faturaları toplanır ve paylarının toplamına bölünür.',
  rise: 'Son beş faturanın her birinde, bir yıl önceki aynı aya göre artış {{least}} sınırını aştı. Bu artışların en küçüğü, en çok iki kat olmak üzere, ileriye taşınır.',
  blend:
    'Mevsim payı yükseliyor: son faturada {{from}}, tahmin ayında {{to}}. Son faturadaki pay kadar son faturaların düzeyi, aradaki fark kadar da yılın düzeyi hesaba katılır.',
};

export const knowledge = {
  oneOffs: 'Tek seferlik olduğu için hesaba katılmadı: {{bills}}.',
  manyOneOffs: '{{count}} aydaki tek seferlik faturalar hesaba katılmadı.',
  freshStart:
    '{{period}} itibarıyla yeni bir başlangıç yaptığınız için önceki faturalar hesaba katılmadı.',
  freshStartWaits:
    'Yeni başlangıç, {{period}} ya da sonrasına ait ilk faturayı girdiğinizde geçerli olacak.',
  awaited: '{{period}}, o ayın bütün faturaları girilene kadar hesaba katılmıyor.',
  repriced:
    '{{period}} itibarıyla fiyat farkı {{change}}; önceki faturalar da aynı oranda güncellendi.',
  laterChange: '{{period}} için ileri tarihli bir fiyat değişikliği var: {{change}}.',
  repricing:
    'Fiyat değişikliğinden önceki her fatura aynı oranda güncellenir ve yuvarlanır. Aşağıdaki adımlarda güncellenmiş tutarlar kullanılır.',
};

export const method = {
  standard: 'Standart',
  adaptive: 'Uyarlanan',
};
