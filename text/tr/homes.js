export const homes = {
  title: 'Evleriniz',
  switch: 'Ev değiştir',
};
