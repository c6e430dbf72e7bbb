import AreaName from './AreaName';
import Block from './Block';
import DatasetEdition from './DatasetEdition';
import Device from './Device';
import Friendship from './Friendship';
import Group from './Group';
import HiddenRestaurant from './HiddenRestaurant';
import Invitation from './Invitation';
import Match from './Match';
import Membership from './Membership';
import Message from './Message';
import Participant from './Participant';
import Photo from './Photo';
import RateLimit from './RateLimit';
import Rating from './Rating';
import Removal from './Removal';
import Report from './Report';
import ResetCode from './ResetCode';
import Restaurant from './Restaurant';
import Session from './Session';
import SessionCandidate from './SessionCandidate';
import SignIn from './SignIn';
import SpentNonce from './SpentNonce';
import Swipe from './Swipe';
import User from './User';

export const entities = [
    AreaName,
    Block,
    DatasetEdition,
    Device,
    Friendship,
    Group,
    HiddenRestaurant,
    Invitation,
    Match,
    Membership,
    Message,
    Participant,
    Photo,
    RateLimit,
    Rating,
    Removal,
    Report,
    ResetCode,
    Restaurant,
    Session,
    SessionCandidate,
    SignIn,
    SpentNonce,
    Swipe,
    User,
];
