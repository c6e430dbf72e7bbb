import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type BrowserPhone from '../phone/BrowserPhone';
import {erasePhone} from '../phone/storage';

export const phoneList = createStore<{ids: string[]}>()(persist(() => ({ids: ['1', '2']}), {name: 'phones'}));

/** Each frame's phone, replaced whenever the frame loads again. */
export const loadedPhones = createStore<Record<string, BrowserPhone | undefined>>(() => ({}));

export function addPhone(): void {
    phoneList.setState(({ids}) => ({ids: [...ids, String(Math.max(0, ...ids.map(Number)) + 1)]}));
}

export function removePhone(removedId: string): void {
    phoneList.setState(({ids}) => ({ids: ids.filter(id => id !== removedId)}));
    loadedPhones.setState({[removedId]: undefined});
    erasePhone(removedId);
}
