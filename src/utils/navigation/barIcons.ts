import type {ImageRequireSource} from 'react-native';
import type {BarIcon} from '../../definitions/Navigator';

/** Native bars take images, which `npm run icons` draws from Font Awesome's font. */
export const barIcons: Record<BarIcon, ImageRequireSource> = {
    cog: require('../../../assets/icons/cog.png'),
    'ellipsis-h': require('../../../assets/icons/ellipsis-h.png'),
    history: require('../../../assets/icons/history.png'),
    home: require('../../../assets/icons/home.png'),
    'user-friends': require('../../../assets/icons/user-friends.png'),
    'user-plus': require('../../../assets/icons/user-plus.png'),
    users: require('../../../assets/icons/users.png'),
};
