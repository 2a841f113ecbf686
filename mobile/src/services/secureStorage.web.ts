// A browser has no keychain. Its storage is guarded by the origin and the content security policy.
export { deviceStorage as secureStorage } from './deviceStorage';
