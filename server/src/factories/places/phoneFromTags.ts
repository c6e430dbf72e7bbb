import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js';
import type {Tags} from '../../utils/placeFiles/OutsideRecord';

const KEYS = ['phone', 'contact:phone', 'mobile', 'contact:mobile'];

// A slash parts two numbers only when it follows a whole one: in "030 / 123456" it follows an area code.
const BETWEEN_NUMBERS = /[;,\n]| or |(?<=(?:\d\D{0,2}){9})\//;

/** The first valid number, in international form. An extension is left off, or it would be dialed as more digits. */
export default function phoneFromTags(tags: Tags, country: string | null): string | null {
    const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
    for (const text of KEYS.flatMap(key => tags[key]?.split(BETWEEN_NUMBERS) ?? [])) {
        const phone = parsePhoneNumberFromString(text, defaultCountry);
        if (phone?.isValid()) {
            return phone.formatInternational({formatExtension: number => number});
        }
    }
    return null;
}
