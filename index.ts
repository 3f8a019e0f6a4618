import { registerRootComponent } from 'expo';
import 'react-native-gesture-handler';
import { AppRoot } from '@/app/AppRoot';
import './global.css';

registerRootComponent(AppRoot);
