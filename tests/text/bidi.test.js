import { textFor } from '@/text';
import { forScreens } from '@/text/bidi';

const text = forScreens(textFor('en'));
const question = ({ t }, name) => t('categories.deleteTitle', { name });

test('a right-to-left name is isolated in a sentence and in a list', () => {
  expect(question(text, 'חשמל 2')).toBe('Delete \u200e\u2068חשמל 2\u2069?');
  expect(text.list(['ماء', 'Gas'])).toContain('\u2068ماء\u2069 and Gas');
});

test('other names, a name on its own, and text for files stay as written', () => {
  expect(question(text, 'Doğalgaz')).toBe('Delete Doğalgaz?');
  expect(text.name({ name: 'חשמל' })).toBe('חשמל');
  expect(question(text.plain, 'חשמל')).toBe('Delete חשמל?');
});
