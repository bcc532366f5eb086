import { InteractionManager } from 'react-native';

// Without a deadline a FlatList draws its next rows only when the browser is idle. On a busy
// computer that may never come, and the list stops part-way.
export const drawListsPromptly = () => InteractionManager.setDeadline(16);
