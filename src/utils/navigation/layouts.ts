import type {Layout, Options} from 'react-native-navigation';
import type {Tab} from '../../definitions/Navigator';
import {barIcons} from './barIcons';
import type {OpenScreen} from './OpenScreens';
import {badgeText, cancelButton} from './options';

function screenLayout({id, destination}: OpenScreen, options: Options = {}): Layout {
    return {component: {id, name: destination.name, passProps: {params: destination.params}, options}};
}

function stackLayout(first: OpenScreen, options: Options, firstOptions?: Options): Layout {
    return {stack: {id: first.stack.id, options, children: [screenLayout(first, firstOptions)]}};
}

export const aloneLayout = (screen: OpenScreen): Layout => stackLayout(screen, {});

export function pushedLayout(screen: OpenScreen, {isAnimated}: {isAnimated: boolean}): Layout {
    return screenLayout(screen, {bottomTabs: {visible: false}, animations: {push: {enabled: isAnimated}}});
}

export function modalLayout(first: OpenScreen): Layout {
    return stackLayout(
        first,
        // Android's back button then arrives as a button press, and takes the same way as Cancel.
        {hardwareBackButton: {dismissModalOnPress: false}},
        {topBar: {leftButtons: [cancelButton()]}},
    );
}

export function tabLayout(first: OpenScreen, {name, icon}: Tab, badge: number | undefined): Layout {
    return stackLayout(first, {bottomTab: {text: name, icon: barIcons[icon], badge: badgeText(badge)}});
}

export const TAB_BAR_ID = 'tabs';

export function tabBarLayout(tabs: Layout[]): Layout {
    return {bottomTabs: {id: TAB_BAR_ID, children: tabs, options: {hardwareBackButton: {bottomTabsOnPress: 'first'}}}};
}
