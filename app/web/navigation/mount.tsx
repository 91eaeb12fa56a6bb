import {createRoot} from 'react-dom/client';
import {Frame} from './Frame';
import {followBrowserHistory} from './history';
import {emit} from './model';

export function mountNavigation(element: HTMLElement): void {
    followBrowserHistory();
    emit('launched');
    createRoot(element).render(<Frame />);
}
