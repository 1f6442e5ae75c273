// Asks a yes-or-no question with the phone's own alert.
import { Alert } from 'react-native';
import { afterSecondTap, ANYWHERE, guardSpot } from './secondTap';

export const confirm = ({ title, body, accept, decline, destructive = true }) =>
  new Promise((resolve) => {
    function answer(accepted) {
      guardSpot(ANYWHERE);
      resolve(accepted);
    }
    const buttons = [
      { text: decline, style: 'cancel', onPress: () => answer(false) },
      {
        text: accept,
        style: destructive ? 'destructive' : 'default',
        onPress: () => answer(true),
      },
    ];
    const options = { cancelable: true, onDismiss: () => answer(false) };
    afterSecondTap(() => Alert.alert(title, body, buttons, options));
  });
