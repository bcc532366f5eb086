import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';

const Presenter = createContext(new Set());

function Presented({ children, ...props }) {
  const siblings = useContext(Presenter);
  const [own] = useState(() => new Set());

  useLayoutEffect(() => {
    if (Platform.OS === 'ios' && siblings.size)
      throw new Error('iOS would not show this modal: another is open, or is still leaving.');
    siblings.add(own);
    return () => void Promise.resolve().then(() => siblings.delete(own));
  }, [siblings, own]);

  return (
    <View testID="modal" {...props}>
      <Presenter value={own}>{children}</Presenter>
    </View>
  );
}

/** Stands in for React Native's Modal, with the rule that iOS has for showing two. */
export default function Modal({ visible = true, ...props }) {
  return visible ? <Presented {...props} /> : null;
}
