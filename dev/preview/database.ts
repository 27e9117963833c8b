import { createDatabase } from '@/adapters/database';

// In a browser, expo-sqlite runs as WebAssembly in a worker, on the origin's file system.
// In a private window each read or write is a call to another process, so pages are large.
export const database = createDatabase(65_536);
