import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Logo from '../../../assets/svg/logo.svg';
import Inset from '../../components/Inset';
import ListRow from '../../components/ListRow';
import ScrollScreen from '../../components/ScrollScreen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import {supportLink} from '../../entities/supportLink';
import {useHandOff} from '../../hooks/useHandOff';
import {useDevice} from '../../hooks/useScreenContext';
import {useServerConfig} from '../../hooks/useServerConfig';
import {spacing} from '../../styles/theme';

const CREDITS = [
    {
        icon: 'map',
        title: 'OpenStreetMap',
        subtitle:
            'Restaurants and neighborhoods © OpenStreetMap contributors, ODbL. Places marked “Sample” are invented.',
        url: 'https://www.openstreetmap.org/copyright',
    },
    {icon: 'city', title: 'GeoNames', subtitle: 'Cities and ZIP codes, CC BY 4.0', url: 'https://www.geonames.org'},
    {
        icon: 'icons',
        title: 'Font Awesome',
        subtitle: 'Icons, CC BY 4.0 and SIL OFL 1.1',
        url: 'https://fontawesome.com/license/free',
    },
] as const;

export default function SettingsAbout(): ReactElement {
    const {info, settings} = useDevice();
    const {openLink} = useHandOff();
    const contact = useServerConfig().data?.supportContact;
    const contactLink = contact && supportLink(contact, 'Noshnod');
    return (
        <ScrollScreen>
            <Inset style={styles.header}>
                <Logo aria-hidden width={80} height={80} />
                <Text variant="title">Noshnod</Text>
                <Text variant="caption" color="muted">
                    Version {info.appVersion}
                </Text>
            </Inset>
            <ListRow
                icon="user-shield"
                title="Privacy policy"
                onPress={() => openLink(`${settings.serverUrl}/privacy`)}
            />
            <ListRow icon="file-alt" title="Terms of use" onPress={() => openLink(`${settings.serverUrl}/terms`)} />
            {!!contact && (
                <ListRow
                    icon="envelope"
                    title="Contact us"
                    subtitle={contact}
                    onPress={contactLink ? () => openLink(contactLink) : undefined}
                />
            )}
            <SectionTitle>Credits</SectionTitle>
            {CREDITS.map(({url, ...row}) => (
                <ListRow key={url} {...row} onPress={() => openLink(url)} />
            ))}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg},
});
