import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';
import { deferSharedCode } from './device/sharedCode';

deferSharedCode();
registerRootComponent(App);
