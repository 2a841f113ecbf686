// A browser has no keychain. Its storage is guarded by the origin and the content security policy.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
