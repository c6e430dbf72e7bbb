import type {ComponentType} from 'react';
import type {ScreenName, ScreenParams} from '../definitions/Screens';
import AuthBoot from './Auth/Boot';
import AuthIntroduce from './Auth/Introduce';
import AuthResetPassword from './Auth/ResetPassword';
import AuthSignIn from './Auth/SignIn';
import FriendsList from './Friends/List';
import FriendsSearch from './Friends/Search';
import GroupsAddFriends from './Groups/AddFriends';
import GroupsJoin from './Groups/Join';
import GroupsNew from './Groups/New';
import GroupsRename from './Groups/Rename';
import GroupsShow from './Groups/Show';
import HistoryGroup from './History/Group';
import HistoryList from './History/List';
import HistoryShow from './History/Show';
import HomeShow from './Home/Show';
import PeopleBlock from './People/Block';
import PeopleReport from './People/Report';
import RestaurantsShow from './Restaurants/Show';
import SessionsDecision from './Sessions/Decision';
import SessionsPeople from './Sessions/People';
import SessionsSetup from './Sessions/Setup';
import SessionsShow from './Sessions/Show';
import SettingsAbout from './Settings/About';
import SettingsBlocked from './Settings/Blocked';
import SettingsDeleteAccount from './Settings/DeleteAccount';
import SettingsHidden from './Settings/Hidden';
import SettingsPassword from './Settings/Password';
import SettingsProfile from './Settings/Profile';
import SettingsShow from './Settings/Show';

type Screens = {[Name in ScreenName]: {title?: string; load(): ComponentType<ScreenParams[Name]>}};

/** A screen without a title has no top bar. */
export const screens: Screens = {
    'Auth/Boot': {load: () => AuthBoot},
    'Auth/SignIn': {load: () => AuthSignIn},
    'Auth/ResetPassword': {title: 'Forgot password', load: () => AuthResetPassword},
    'Auth/Introduce': {load: () => AuthIntroduce},
    'Home/Show': {title: 'Noshnod', load: () => HomeShow},
    'Groups/New': {title: 'Create group', load: () => GroupsNew},
    'Groups/Join': {title: 'Join group', load: () => GroupsJoin},
    'Groups/Show': {title: 'Group', load: () => GroupsShow},
    'Groups/Rename': {title: 'Rename group', load: () => GroupsRename},
    'Groups/AddFriends': {title: 'Add friends', load: () => GroupsAddFriends},
    'Sessions/Setup': {title: 'New session', load: () => SessionsSetup},
    'Sessions/Show': {title: 'Session', load: () => SessionsShow},
    'Sessions/People': {title: 'People', load: () => SessionsPeople},
    'Sessions/Decision': {title: "It's decided", load: () => SessionsDecision},
    'Restaurants/Show': {title: 'Details', load: () => RestaurantsShow},
    'History/List': {title: 'History', load: () => HistoryList},
    'History/Group': {title: 'Past sessions', load: () => HistoryGroup},
    'History/Show': {title: 'Matches', load: () => HistoryShow},
    'Friends/List': {title: 'Friends', load: () => FriendsList},
    'Friends/Search': {title: 'Find friends', load: () => FriendsSearch},
    'People/Report': {title: 'Report', load: () => PeopleReport},
    'People/Block': {title: 'Block', load: () => PeopleBlock},
    'Settings/Show': {title: 'Settings', load: () => SettingsShow},
    'Settings/Profile': {title: 'Edit profile', load: () => SettingsProfile},
    'Settings/Password': {title: 'Change password', load: () => SettingsPassword},
    'Settings/Hidden': {title: 'Hidden restaurants', load: () => SettingsHidden},
    'Settings/Blocked': {title: 'Blocked people', load: () => SettingsBlocked},
    'Settings/About': {title: 'About', load: () => SettingsAbout},
    'Settings/DeleteAccount': {title: 'Delete account', load: () => SettingsDeleteAccount},
};
