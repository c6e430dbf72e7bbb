import {createRoot} from 'react-dom/client';
import {devPaths} from '../../server/paths';
import Page from './Page';

new EventSource(devPaths.rebuilds).onmessage = () => location.reload();
createRoot(document.getElementById('root')!).render(<Page />);
