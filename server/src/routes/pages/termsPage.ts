import type {Settings} from '../../utils/settings';
import {describeOperator} from './describeOperator';
import {renderPage} from './renderPage';

const TERMS = `<h1>Terms of use</h1>
    <p>By creating an account or using Noshnod, you agree to these terms and to our <a href="/privacy">privacy
    policy</a>.</p>

    <h2>Your account</h2>
    <p>You must be at least 13, or older where your country requires it. Keep your password to yourself, and share a
    group’s code only with people you want in it. You can delete your account in Settings at any time.</p>

    <h2>Be a good dinner guest</h2>
    <p>We do not tolerate objectionable content or abusive behavior. Do not:</p>
    <ul>
        <li>harass, threaten or impersonate anyone;</li>
        <li>post a name, photo, note or message that is hateful, sexually explicit, unlawful or not yours to share;</li>
        <li>send spam, guess codes or passwords, collect data about other users, or overload the service.</li>
    </ul>
    <p>You can block anyone, and report a person or a message, from inside the app. We review reports, and may suspend an
    account that breaks these terms.</p>

    <h2>What you post</h2>
    <p>It stays yours. You allow us to store it and show it to others as the privacy policy describes.</p>

    <h2>Restaurant information</h2>
    <p>Hours, prices, menus and dietary details can be wrong or out of date. Check with the restaurant, above all about
    allergies. Places marked “Sample” are invented. Noshnod is not affiliated with any restaurant.</p>
    <p>Restaurant data may come from <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>,
    under the Open Database License. Cities and ZIP codes come from <a href="https://www.geonames.org/">GeoNames</a>,
    under CC BY 4.0, and from the US Census Bureau.</p>

    <h2>No guarantees</h2>
    <p>Noshnod is provided as it is, and may change, pause or end. As far as the law allows, we are not liable for losses
    that come from using it. Nothing here limits the rights that the law gives you as a consumer. When these terms
    change, the new ones appear on this page.</p>`;

export function termsPage(settings: Settings): string {
    return renderPage('Terms of use', TERMS + describeOperator(settings));
}
