import {createRoot} from 'react-dom/client';
import BrowserPhone from './BrowserPhone';
import PhoneView from './PhoneView';

const phone = new BrowserPhone(new URLSearchParams(location.search).get('id') ?? '1');
window.phone = phone;
if (phone.system.getState().appState !== 'closed') {
    phone.openApp();
}
createRoot(document.getElementById('root')!).render(<PhoneView phone={phone} />);
