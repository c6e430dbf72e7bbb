import ScreenHost from './components/shell/ScreenHost';
import type {Device} from './definitions/Device';
import type {ScreenName} from './definitions/Screens';
import {screens} from './screens';
import createApp, {type App} from './services/createApp';
import keepInvitation from './services/keepInvitation';
import {barColors} from './styles/theme';

export default function startApp(device: Device): App {
    const app = createApp(device);
    const {navigator, colorScheme} = device;
    navigator.register(
        (Object.keys(screens) as ScreenName[]).map(name => ({
            name,
            title: screens[name].title,
            load: () => props => <ScreenHost app={app} screen={screens[name].load()} {...props} />,
        })),
    );
    navigator.setColors(barColors(colorScheme.getState()));
    colorScheme.subscribe(scheme => navigator.setColors(barColors(scheme)));
    void keepInvitation(app.router, device.storage);
    app.router.start();
    void app.account.restore();
    return app;
}
