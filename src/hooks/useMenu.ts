import {useActionSheet} from '@expo/react-native-action-sheet';
import {useTheme} from '@rneui/themed';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii} from '../styles/theme';

export interface MenuItem {
    label: string;
    isDestructive?: boolean;
    onPress(): void;
}

/** Items that are `false` are left out. */
type ShowMenu = (title: string | undefined, items: (MenuItem | false)[]) => void;

/** Shows an action sheet, with Cancel. */
export function useMenu(): ShowMenu {
    const {showActionSheetWithOptions} = useActionSheet();
    const {colors, mode} = useTheme().theme;
    const {bottom} = useSafeAreaInsets();
    return (title, offered) => {
        const items = offered.filter(item => item !== false);
        // On Android, the first tap in the sheet would only close the keyboard.
        Keyboard.dismiss();
        showActionSheetWithOptions(
            {
                title,
                options: [...items.map(item => item.label), 'Cancel'],
                cancelButtonIndex: items.length,
                destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? index : [])),
                userInterfaceStyle: mode,
                // The rest styles the sheet that the library draws where the system has none.
                useModal: true,
                containerStyle: {
                    backgroundColor: colors.surface,
                    paddingBottom: bottom,
                    borderTopLeftRadius: radii.box,
                    borderTopRightRadius: radii.box,
                },
                textStyle: {color: colors.text},
                titleTextStyle: {color: colors.muted},
                destructiveColor: colors.error,
            },
            index => items[index ?? items.length]?.onPress(),
        );
    };
}
