export const records = {
  deleted: 'Deleted {{name}}, {{period}}, {{amount}}',
  undo: 'Undo',
};
