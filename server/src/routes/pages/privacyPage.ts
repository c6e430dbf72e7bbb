import type {Settings} from '../../utils/settings';
import {describeOperator} from './describeOperator';
import {renderPage} from './renderPage';

// This describes the entities and `deleteAccount`. Change it when they change.
const POLICY = `<h1>Privacy policy</h1>
    <p>Noshnod stores what it needs to help your group choose a restaurant. It shows no ads, does not track you across
    other apps, and sells nothing about you.</p>

    <h2>What we store</h2>
    <ul>
        <li><b>Your account:</b> your email and a salted hash of your password, or the id and verified email that your
        sign-in provider gives us; your display name and settings; and your photo if you add one, made smaller and
        stripped of its metadata.</li>
        <li><b>Your phones:</b> for each one that is signed in, a random id, its platform and model, and the app’s
        version.</li>
        <li><b>Your people:</b> your groups, friends, friend requests, invitations and blocks, and the groups that you
        were removed from.</li>
        <li><b>Sessions:</b> the area, filters and note, your swipes, the matches and decision, and the chat.</li>
        <li><b>Your location,</b> only when you host a session and choose “Current location”. Your phone rounds it to
        about 100 meters before sending it, and never reads it in the background.</li>
        <li><b>Your ratings</b> and the restaurants that you hide.</li>
        <li><b>Reports:</b> who reported whom and why, with a copy of the name, photo and message reported.</li>
    </ul>
    <p>To limit abuse, we count requests by a scrambled form of your network address, and erase the count within a few
    hours. Our server’s logs hold no address, email, password, message or location.</p>

    <h2>Who sees what</h2>
    <ul>
        <li>Anyone who is signed in can find your name and photo by searching for your name or your exact email. No
        other user is shown your email.</li>
        <li>Members of your groups see who is in them, and each session’s date, area, matches and decision.</li>
        <li>Participants in a session also see its chat, note and distances, and so can work out a location that you
        shared as its host. They see how far along you are and each place’s totals, but not your swipes. A match, or
        the totals of a small group, can still show what you liked.</li>
        <li>Your ratings appear only in a restaurant’s average. Nobody is told that you blocked or reported them.</li>
        <li>We read reports in order to act on them. Chat is not end-to-end encrypted.</li>
    </ul>

    <h2>Other companies</h2>
    <p>The app may send crash and stability reports to Bugsnag, with your account’s id and technical details of your
    phone, but never your email or messages. If you sign in through a provider, it learns that you use Noshnod.
    Directions, websites and menus open in other apps, which have their own policies.</p>

    <h2>Deleting your data</h2>
    <p>Signing out clears your data from that phone. A group and its sessions are deleted when its last member leaves.</p>
    <p>“Delete my account”, in Settings, takes you out of every group and erases your email, password, name, photo,
    messages, ratings, hidden restaurants, friendships, blocks and devices. The notes and current locations of sessions
    that you started are erased once those sessions end. Your other phones clear themselves when they next connect.</p>
    <p>What remains is a record without a name or email, which keeps past sessions’ swipes, totals and matches whole for
    the others. A report by or about you is kept until we close it, and backups hold older copies until they expire.</p>`;

export function privacyPage(settings: Settings): string {
    return renderPage('Privacy policy', POLICY + describeOperator(settings));
}
