import type {Units, User} from '@noshnod/contract';
import {useStore} from 'zustand';
import {unitsOfLocale} from '../../entities/units';
import {useAccountScope, useDevice} from '../useScreenContext';

export function useMe(): User {
    return useStore(useAccountScope().user);
}

export function useUnits(): Units {
    const {locale} = useDevice();
    return useStore(useAccountScope().user, user => user.units) ?? unitsOfLocale(locale);
}
