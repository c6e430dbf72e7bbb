import type {QueryClient} from '@tanstack/react-query';
import type {Device} from '../definitions/Device';
import Account from './account/Account';
import {createQueryClient} from './api/queryClient';
import {request, type Api} from './api/request';
import Router from './Router';
import Toasts from './Toasts';

/** The services that last as long as the app runs. Those of a signed-in account are in its `AccountScope`. */
export interface App {
    device: Device;
    account: Account;
    router: Router;
    toasts: Toasts;
    /** For the screens before sign-in. */
    guest: {api: Api; queryClient: QueryClient};
}

export default function createApp(device: Device): App {
    const toasts = new Toasts();
    const account = new Account(device, toasts);
    return {
        device,
        account,
        toasts,
        router: new Router(device, account),
        guest: {api: (name, input) => request(device, name, input), queryClient: createQueryClient()},
    };
}
