import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import Icon from '../Icon';
import Handoffs from './Handoffs';
import NotificationList from './NotificationList';
import {loadedPhones, removePhone} from './phoneList';
import Switches from './Switches';
import TestLogins from './TestLogins';

type Props = {id: string};

/** A phone, with its controls beside it. */
export default function Station({id}: Props): ReactElement {
    const phone = useStore(loadedPhones, phones => phones[id]);
    const [isRestarting, setIsRestarting] = useState(false);
    const name = `Phone ${id}`;

    function takeControl(frame: HTMLIFrameElement): void {
        const frameWindow = frame.contentDocument?.defaultView;
        frameWindow?.addEventListener('beforeunload', () => setIsRestarting(true));
        loadedPhones.setState({[id]: frameWindow?.phone});
        setIsRestarting(false);
    }

    return (
        <section className="station" aria-label={name}>
            <iframe title={name} src={`phone.html?id=${id}`} onLoad={event => takeControl(event.currentTarget)} />
            <div className="controls" inert={isRestarting}>
                <div className="heading">
                    <h2>{name}</h2>
                    <button aria-label={`Remove ${name}`} title="Remove and erase" onClick={() => removePhone(id)}>
                        <Icon name="times" />
                    </button>
                </div>
                {phone && (
                    <>
                        <TestLogins phone={phone} />
                        <Switches phone={phone} />
                        <NotificationList phone={phone} />
                        <Handoffs phone={phone} />
                    </>
                )}
            </div>
        </section>
    );
}
