import {Platform} from 'react-native';
import NativeInfo from 'react-native-device-info';
import type {DeviceInfo} from '../definitions/Device';

export const deviceInfo: DeviceInfo = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    model: NativeInfo.getModel(),
    appVersion: NativeInfo.getVersion(),
};
