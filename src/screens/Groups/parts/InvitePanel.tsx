import {limits, type Group} from '@noshnod/contract';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import HintBox from '../../../components/HintBox';
import IconButton from '../../../components/IconButton';
import Panel from '../../../components/Panel';
import Text from '../../../components/Text';
import {seatsLeft} from '../../../entities/groups/groups';
import {useInvitation} from '../../../hooks/groups/useInvitation';
import InviteQrCode from './InviteQrCode';

interface Props {
    group: Group;
}

export default function InvitePanel({group}: Props): ReactElement {
    const invitation = useInvitation();
    const [showsQrCode, setShowsQrCode] = useState(false);
    return (
        <Panel>
            <View style={styles.line}>
                <View style={styles.code}>
                    <Text role="heading" variant="label" color="muted">
                        Invite code
                    </Text>
                    {/* Spelled out, or a screen reader would try to pronounce it. */}
                    <Text
                        variant="code"
                        aria-label={[...group.inviteCode].join(' ')}
                        selectable
                        adjustsFontSizeToFit
                        numberOfLines={1}>
                        {group.inviteCode}
                    </Text>
                </View>
                <IconButton
                    icon={showsQrCode ? 'chevron-up' : 'qrcode'}
                    label={showsQrCode ? 'Hide QR code' : 'Show QR code'}
                    color="primary"
                    size={showsQrCode ? 18 : 26}
                    onPress={() => setShowsQrCode(!showsQrCode)}
                />
            </View>
            {showsQrCode && <InviteQrCode link={invitation.linkTo(group)} />}
            {seatsLeft(group) === 0 && <HintBox message={`This group is full at ${limits.groupMembers} members.`} />}
            <ButtonRow>
                <Button compact variant="soft" icon="copy" title="Copy" onPress={() => invitation.copyCode(group)} />
                <Button compact variant="soft" icon="share-alt" title="Share" onPress={() => invitation.share(group)} />
            </ButtonRow>
        </Panel>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center'},
    code: {flex: 1},
});
