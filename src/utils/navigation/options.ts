import type {Options, OptionsTopBarButton} from 'react-native-navigation';
import type {BarColors, TopBar} from '../../definitions/Navigator';
import {barIcons} from './barIcons';

export const ACTION_BUTTON = 'action';
export const CANCEL_BUTTON = 'cancel';

export function colorOptions({scheme, background, text, muted, accent, border}: BarColors): Options {
    return {
        window: {backgroundColor: background},
        layout: {backgroundColor: background, componentBackgroundColor: background},
        statusBar: {backgroundColor: background, style: scheme === 'dark' ? 'light' : 'dark'},
        navigationBar: {backgroundColor: background},
        topBar: {
            background: {color: background},
            borderColor: border,
            title: {color: text},
            backButton: {color: accent},
            leftButtonColor: accent,
            rightButtonColor: accent,
        },
        bottomTabs: {backgroundColor: background},
        bottomTab: {iconColor: muted, textColor: muted, selectedIconColor: accent, selectedTextColor: accent},
    };
}

export function defaultOptions(colors: Options): Options {
    return {
        ...colors,
        layout: {...colors.layout, orientation: ['portrait']},
        topBar: {...colors.topBar, elevation: 0, backButton: {...colors.topBar?.backButton, displayMode: 'minimal'}},
        bottomTabs: {...colors.bottomTabs, titleDisplayMode: 'alwaysShow', tabsAttachMode: 'afterInitialTab'},
    };
}

export const cancelButton = (text = 'Cancel'): OptionsTopBarButton => ({id: CANCEL_BUTTON, text, allCaps: false});

function actionButton({label, icon}: NonNullable<TopBar['button']>): OptionsTopBarButton {
    return {
        id: ACTION_BUTTON,
        text: label,
        accessibilityLabel: label,
        allCaps: false,
        ...(icon && {icon: barIcons[icon]}),
    };
}

/** What `topBar` leaves out stays as it is. */
export function topBarOptions({title, cancelLabel, button}: TopBar): Options {
    return {
        topBar: {
            ...(title !== undefined && {title: {text: title}}),
            ...(cancelLabel !== undefined && {leftButtons: [cancelButton(cancelLabel)]}),
            ...(button !== undefined && {rightButtons: button ? [actionButton(button)] : []}),
        },
    };
}

export const badgeText = (count = 0): string => (count > 0 ? String(count) : '');
