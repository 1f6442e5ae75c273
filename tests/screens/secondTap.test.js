import { answerAlert, launch, tap, tapButton, wait } from '../support/phone';
import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });

async function tapAt(element, pageX, pageY) {
  fireEvent.press(element, { nativeEvent: { pageX, pageY } });
  await wait();
}

async function openCategory() {
  await launch();
  await tap(screen.getByTestId('tab-settings'));
  await tapButton('Categories');
  await tapAt(screen.getAllByTestId('category-row')[0], 100, 300);
}

const swatch = (name) => screen.getByRole('radio', { name });

test('a tap that was queued for the same spot is dropped, and one elsewhere counts', async () => {
  await openCategory();
  expect(shield()).toHaveStyle({ left: 80, top: 280, width: 40, height: 40 });
  await tapAt(swatch('Teal'), 104, 296);
  expect(swatch('Teal')).not.toBeChecked();
  await tapAt(swatch('Pink'), 160, 300);
  expect(swatch('Pink')).toBeChecked();
  await wait(400);
  expect(shield()).toBeNull();
});

test('the phone’s alert opens only once a second tap can no longer answer it', async () => {
  await openCategory();
  await tapAt(screen.getByRole('button', { name: 'Delete category' }), 60, 700);
  expect(Alert.alert).not.toHaveBeenCalled();
  await wait(400);
  await answerAlert('Cancel');
  expect(Alert.alert).toHaveBeenCalledTimes(1);
  expect(shield()).toBeNull();
});
