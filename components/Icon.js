import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { useDirection } from '../stores/settings';
import { colors } from '../theme';

export default function Icon({ name, size = 22, color = 'text', style }) {
  const isMirrored = useDirection() === 'rtl' && /-(back|forward)/.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
