// The adaptive method's working, and what the user's own knowledge changed.
export const adaptive = {
  steady:
    'Son {{moves}} faturanın {{level}} tanesi bir öncekinden en fazla %1 farklı geldi. En az yarısı böyleyse fatura sabit sayılır ve son tutar aynen alınır.',
  latest: 'Son fatura',
  rising:
    'Son üç faturanın her biri, ilk üç faturanın hepsini {{least}} oranından fazla aşıyor ve hiçbir fatura öncekilere göre {{fall}} kadar düşmedi. Elde yalnızca bir yıllık fatura varken bu, mevsim etkisi değil fiyat artışı sayılır.',
  repeat:
    'Mevsim etkisi, faturalar bir yılı kapsayınca belli olur. O zamana kadar son faturanın tutarı, izleyen iki ay için aynen alınır.',
  evenShares:
    'Mevsim etkisi, faturalar bir yılı kapsayınca belli olur. O zamana kadar her ayın payı %100 sayılır.',
  heatingShares:
    'Mevsim etkisi, faturalar bir yılı kapsayınca belli olur. O zamana kadar tipik bir ısınma faturasının payları kullanılır; ortalama bir ay %100’dür.',
  percents:
    'Son beş yılın her faturası, öncesini ve sonrasını kapsayan on iki ayın ortalamasına bölünüp yüzde olarak yazılır.',
  ownShares:
    'Bir ayın payı için o ayın yüzdelerine iki komşu ayın ortancaları (parantez içinde) katılır ve hepsinin ortancası, yani sıralanınca ortada kalan değer alınır. Pay en az %5 olur; hiç veri yoksa %100 sayılır.',
  recent: 'Son faturaların her biri kendi payına bölünerek mevsim etkisinden arındırılır.',
  median: 'Ortancaları',
  recentMean:
    'Düzey, bu ortanca ile en son değerin ortalamasıdır. En son değer ortancanın iki katını aşıyorsa iki katı olarak alınır.',
  year: 'Son on iki ayın faturaları toplanır ve paylarının toplamına bölünür.',
  rise: 'Son beş faturanın her birinde, bir yıl önceki aynı aya göre artış {{least}} sınırını aştı. Bu artışların en küçüğü tahmine de uygulanır; uygulanan artış %100’ü geçmez.',
  blend:
    'Mevsim payı yükseliyor: son faturada {{from}}, tahmin ayında {{to}}. Payın son faturadaki kadarı son faturaların düzeyiyle, kalanı yılın düzeyiyle hesaplanır.',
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
    '{{period}} itibarıyla fiyat farkı {{change}}; önceki faturalar hesaba yeni fiyatla katıldı.',
  laterChange: '{{period}} itibarıyla fiyat değişecek: {{change}}.',
  repricing:
    'Fiyat değişikliğinden önceki her fatura yeni fiyata çevrilip yuvarlanır. Aşağıdaki adımlarda bu tutarlar kullanılır; kayıtlarınız değişmez.',
};

export const method = {
  standard: 'Standart',
  adaptive: 'Uyarlanan',
};
