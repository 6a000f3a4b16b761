import { browserLocalPersistence, type Persistence } from 'firebase/auth';

export const AUTH_PERSISTENCE: Persistence = browserLocalPersistence;
