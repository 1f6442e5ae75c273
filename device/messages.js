// Handing a short text to another app.
import { Share } from 'react-native';

/** Resolves to whether the text was only copied, which never happens on a phone. */
export async function shareMessage(message) {
  await Share.share({ message });
  return { isCopied: false };
}
