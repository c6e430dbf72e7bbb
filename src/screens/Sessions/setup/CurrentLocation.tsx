import type {Area} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import Button from '../../../components/Button';
import HintBox from '../../../components/HintBox';
import {useLocationFix} from '../../../hooks/setup/useLocationFix';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useColors} from '../../../hooks/useColors';
import AreaBox from './AreaBox';

interface Props {
    onFound(area: Area): void;
    onDenied(): void;
}

export default function CurrentLocation({onFound, onDenied}: Props): ReactElement {
    const {primary} = useColors();
    const {problem, retry} = useLocationFix(onFound, onDenied);
    useAnnouncement(problem);
    return problem ? (
        <HintBox tone="error" icon="exclamation-circle" message={problem}>
            <Button compact variant="plain" tone="error" icon="redo" title="Retry" onPress={retry} />
        </HintBox>
    ) : (
        <AreaBox leading={<ActivityIndicator aria-hidden color={primary} />} text="Finding you…" />
    );
}
