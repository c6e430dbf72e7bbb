import escapeHtml from 'escape-html';
import type {Settings} from '../../utils/settings';

/** The closing section of the privacy policy and of the terms, as HTML. */
export function describeOperator({OPERATOR_NAME, SUPPORT_CONTACT}: Settings): string {
    const name = OPERATOR_NAME ?? 'the publisher named on Noshnod’s page in your app store';
    const contact = SUPPORT_CONTACT ?? 'the support address on the app’s store page';
    return `<h2>Who we are</h2>
        <p>This service is run by ${escapeHtml(name)}. For any question or request, contact ${escapeHtml(contact)}.</p>`;
}
