import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** @type {import('../app/services').Storage} */
export const storage = createAsyncStorage('leadline');
