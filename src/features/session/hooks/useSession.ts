import { useStore } from 'zustand';

import { type Session, sessionStore } from '../services/session';

export function useSession(): Session {
  return useStore(sessionStore);
}
