import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app/AppRoot';
import { startBook } from '@/stores/book-store';
import './global.css';

// SQLite starts on its own thread while the first screen is drawn.
void startBook();
registerRootComponent(AppRoot);
