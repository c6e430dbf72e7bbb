import type {AreaKind} from '@noshnod/contract';
import {useState, type ReactElement} from 'react';
import Button from '../../../components/Button';
import Segments from '../../../components/forms/Segments';
import Icon from '../../../components/Icon';
import Inset from '../../../components/Inset';
import PermissionNotice from '../../../components/PermissionNotice';
import Text from '../../../components/Text';
import {choicesOf} from '../../../entities/Choice';
import {useSetupField} from '../../../hooks/setup/useSetupField';
import {usePermission} from '../../../hooks/usePermission';
import AreaBox from './AreaBox';
import AreaSearch from './AreaSearch';
import CurrentLocation from './CurrentLocation';

const KINDS = choicesOf<AreaKind>({text: 'City or area', zip: 'ZIP code', location: 'Current location'});
const TYPED_KINDS = KINDS.filter(({value}) => value !== 'location');

export default function AreaFields(): ReactElement {
    const kind = useSetupField('areaKind');
    const area = useSetupField('area');
    const permission = usePermission('location');
    const [wasRefused, setWasRefused] = useState(false);
    const isDenied = wasRefused && permission.state === 'denied';

    const chooseKind = (chosen: AreaKind): void => {
        kind.onChange(chosen);
        area.onChange(null);
    };
    const fallBackToTyping = (): void => {
        setWasRefused(true);
        void permission.recheck();
        chooseKind('text');
    };
    const change = (
        <Button compact variant="plain" title="Change" label="Change area" onPress={() => area.onChange(null)} />
    );

    return (
        <>
            <Inset>
                <Text role="heading" variant="title">
                    Where to?
                </Text>
                <Segments
                    label="Area"
                    choices={isDenied ? TYPED_KINDS : KINDS}
                    value={kind.value}
                    onChange={chooseKind}
                />
                {isDenied && !area.value && (
                    <PermissionNotice message="Location is off for Noshnod. Enter a city or ZIP code instead." />
                )}
                {area.value && (
                    <AreaBox
                        leading={<Icon name="map-marker-alt" color="primary" />}
                        text={area.value.label}
                        action={kind.value !== 'location' && change}
                    />
                )}
                {kind.value === 'location' && (
                    <>
                        {!area.value && <CurrentLocation onFound={area.onChange} onDenied={fallBackToTyping} />}
                        <Text variant="caption" color="muted">
                            People in the session can work out where you are from the distances, to about 100 m.
                        </Text>
                    </>
                )}
            </Inset>
            {kind.value !== 'location' && !area.value && (
                <AreaSearch key={kind.value} kind={kind.value} autoFocus={!isDenied} onChoose={area.onChange} />
            )}
        </>
    );
}
