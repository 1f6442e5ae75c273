// An icon. It is decoration: the words beside it, or its button's label, carry the meaning.
import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '@/constants/theme';

export const Icon = ({ name, size = 20, tone = 'text', color = colors[tone] }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);
