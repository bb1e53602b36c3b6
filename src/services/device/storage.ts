import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

// Only the default export sets NSURLIsExcludedFromBackupKey on iOS. A database
// from createAsyncStorage() would put runs and personal numbers in iCloud backups.
export const storage: KeyValueStorage = AsyncStorage;
