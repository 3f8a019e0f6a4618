import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app/AppRoot';
import './global.css';

registerRootComponent(AppRoot);
