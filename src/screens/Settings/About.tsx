import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Logo from '../../../assets/svg/logo.svg';
import Inset from '../../components/Inset';
import SectionTitle from '../../components/SectionTitle';
import ScrollScreen from '../../components/shell/ScrollScreen';
import Text from '../../components/Text';
import {supportLink} from '../../entities/supportLink';
import {useServerConfig} from '../../hooks/account/useServerConfig';
import {useDevice} from '../../hooks/useScreenContext';
import {spacing} from '../../styles/theme';
import LinkRow from './parts/LinkRow';

export default function SettingsAbout(): ReactElement {
    const {info, settings} = useDevice();
    const contact = useServerConfig().data?.supportContact;
    return (
        <ScrollScreen>
            <Inset style={styles.header}>
                <Logo aria-hidden width={80} height={80} />
                <Text variant="title">Noshnod</Text>
                <Text variant="caption" color="muted">
                    Version {info.appVersion}
                </Text>
            </Inset>
            <LinkRow icon="user-shield" title="Privacy policy" url={`${settings.serverUrl}/privacy`} />
            <LinkRow icon="file-alt" title="Terms of use" url={`${settings.serverUrl}/terms`} />
            {!!contact && (
                <LinkRow icon="envelope" title="Contact us" subtitle={contact} url={supportLink(contact, 'Noshnod')} />
            )}

            <SectionTitle>Credits</SectionTitle>
            <LinkRow
                icon="map"
                title="OpenStreetMap"
                subtitle="Restaurants and neighborhoods © OpenStreetMap contributors, ODbL. Places marked “Sample” are invented."
                url="https://www.openstreetmap.org/copyright"
            />
            <LinkRow
                icon="city"
                title="GeoNames"
                subtitle="Cities and ZIP codes, CC BY 4.0"
                url="https://www.geonames.org"
            />
            <LinkRow
                icon="icons"
                title="Font Awesome"
                subtitle="Icons, CC BY 4.0 and SIL OFL 1.1"
                url="https://fontawesome.com/license/free"
            />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg},
});
