export const homes = {
  title: 'Your homes',
  switch: 'Switch home',
};
