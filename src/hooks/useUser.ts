import { createContext, useContext } from 'react';
import type { User } from '../../core/api/accounts';

/** Given with the screens that need it, so that none outlives its user by a render. */
export const UserContext = createContext<User | null>(null);

/** For signed-in screens. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}
