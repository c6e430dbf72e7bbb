import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../definitions/Device';

export const storage: KeyValueStorage = createAsyncStorage('noshnod');
