// An icon. It is decoration: the words beside it, or its button's label, carry the meaning.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/context/theme';

export function Icon({ name, size = 20, tone = 'text' }) {
  return <Ionicons name={name} size={size} color={useTheme().paint(tone)} aria-hidden />;
}
