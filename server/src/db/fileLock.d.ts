// Pinned to 1.5.1, which ships no types, because 1.6.0 crashes Node 20 when it is loaded.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
}
