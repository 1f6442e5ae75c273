export const records = {
  deleted: 'Silindi: {{name}}, {{period}}, {{amount}}',
  undo: 'Geri al',
};
