import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';
import { drawListsPromptly } from './device/promptLists';
import { deferSharedCode } from './device/sharedCode';

deferSharedCode();
drawListsPromptly();
registerRootComponent(App);
