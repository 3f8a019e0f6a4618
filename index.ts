import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app/AppRoot';
import { startBook } from '@/stores/book-store';
import './global.css';

// SQLite starts on its own thread while React does.
void startBook();
registerRootComponent(AppRoot);
