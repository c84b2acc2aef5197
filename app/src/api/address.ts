import Constants from 'expo-constants';

const configured = String(Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/+$/, '');
const allowed = __DEV__ ? /^https?:\/\// : /^https:\/\//;

/** Empty when the build has no usable address. Outside development a token never travels unencrypted. */
export const API_ADDRESS: string = allowed.test(configured) ? configured : '';
