import {useEffect, useState, type ReactElement} from 'react';
import Icon from '../Icon';

type Props = {airplaneMode: boolean};

const readTime = (): string => new Date().toLocaleTimeString([], {timeStyle: 'short'});

export default function StatusBar({airplaneMode}: Props): ReactElement {
    const [time, setTime] = useState(readTime);
    useEffect(() => {
        const timer = setInterval(() => setTime(readTime()), 10_000);
        return () => clearInterval(timer);
    }, []);

    return (
        <div className="status-bar" aria-hidden data-time={time}>
            {!airplaneMode && <Icon name="signal" />}
            <Icon name={airplaneMode ? 'plane' : 'wifi'} />
            <Icon name="battery-three-quarters" />
        </div>
    );
}
