import type {Concept} from './readConcepts';

/** Opening hours in OpenStreetMap's notation, by when a place does its trade. */
export const hoursByTrade: Record<Concept['trade'], string[]> = {
    morning: [
        'Mo-Su 07:00-15:00',
        'Mo-Fr 06:30-16:00; Sa,Su 07:30-16:00',
        'Mo-Fr 07:00-18:00; Sa,Su 08:00-17:00',
        'Tu-Su 07:00-14:00',
        'Mo-Su 06:00-19:00',
        'Mo-Sa 07:00-17:00; Su 08:00-14:00; PH off',
    ],
    daytime: [
        'Mo-Su 10:30-21:00',
        'Mo-Su 11:00-22:00',
        'Mo-Fr 10:00-20:00; Sa,Su 11:00-18:00',
        'Mo-Sa 11:00-20:00',
        'Su-Th 11:00-21:00; Fr,Sa 11:00-23:00',
    ],
    meals: [
        'Mo-Su 11:00-22:00',
        'Mo-Su 11:30-21:30',
        'Su-Th 11:30-22:00; Fr,Sa 11:30-23:00',
        'Mo-Fr 11:30-14:30,17:00-22:00; Sa,Su 12:00-22:00',
        'Tu-Su 11:00-21:00',
        'We-Mo 12:00-15:00,17:00-22:30',
        'Mo-Th 11:00-22:00; Fr,Sa 11:00-01:00; Su 12:00-21:00',
    ],
    evening: [
        'Mo-Su 17:00-22:00',
        'Tu-Sa 17:00-23:00; Su 16:00-21:00',
        'We-Su 17:30-22:00',
        'Mo-Th 16:30-22:00; Fr,Sa 16:30-24:00; Su 11:00-21:00',
        'Mo-Fr 11:30-14:00,17:00-22:00; Sa 17:00-23:00',
    ],
    late: [
        'Mo-Su 11:00-02:00',
        'Su-Th 11:00-24:00; Fr,Sa 11:00-02:00',
        'Mo-Th 11:00-23:00; Fr 11:00-03:00; Sa 12:00-03:00; Su 12:00-22:00',
        'Mo-Su 11:00-23:00',
        'Mo-Su 12:00-04:00',
        'Mo-Fr 16:00-01:00; Sa,Su 11:00-01:00',
        '24/7',
    ],
};

/** As some mappers write them. */
export const unreadableHours = ['Call ahead', 'Lunch until sold out', 'Varies with the season'];
