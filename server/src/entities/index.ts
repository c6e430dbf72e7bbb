import Block from './Block';
import Device from './Device';
import Group from './Group';
import HiddenRestaurant from './HiddenRestaurant';
import Match from './Match';
import Membership from './Membership';
import Message from './Message';
import Participant from './Participant';
import Rating from './Rating';
import Restaurant from './Restaurant';
import Session from './Session';
import SessionCandidate from './SessionCandidate';
import Swipe from './Swipe';
import User from './User';

export const entities = [
    Block,
    Device,
    Group,
    HiddenRestaurant,
    Match,
    Membership,
    Message,
    Participant,
    Rating,
    Restaurant,
    Session,
    SessionCandidate,
    Swipe,
    User,
];
