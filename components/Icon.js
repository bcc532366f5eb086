import Ionicons from '@expo/vector-icons/Ionicons';
import { useDirection } from '../stores/settings';
import { colors, shared } from '../theme';

export default function Icon({ name, size = 22, color = 'text', style }) {
  const isMirrored = useDirection() === 'rtl' && /-(back|forward|undo|redo)/.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && shared.mirrored, style]}
    />
  );
}
