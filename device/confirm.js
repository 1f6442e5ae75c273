// Asks a yes-or-no question with the phone's own alert.
import { Alert } from 'react-native';

export const confirm = ({ title, body, accept, decline, destructive = true }) =>
  new Promise((resolve) => {
    const buttons = [
      { text: decline, style: 'cancel', onPress: () => resolve(false) },
      {
        text: accept,
        style: destructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, body, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
