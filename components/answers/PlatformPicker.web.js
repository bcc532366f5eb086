import { useRef } from 'react';
import { View } from 'react-native';
import IconButton from '../IconButton';

const UNSEEN = { position: 'absolute', bottom: 0, width: 0, height: 0, visibility: 'hidden' };

export default function PlatformPicker({ mode, icon, label, value, onPick }) {
  const input = useRef(null);
  return (
    <View>
      <IconButton icon={icon} label={label} onPress={() => input.current.showPicker()} />
      <input
        ref={input}
        type={mode}
        value={value}
        onChange={({ target }) => onPick(target.value)}
        style={UNSEEN}
      />
    </View>
  );
}
