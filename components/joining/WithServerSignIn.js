import { useSession } from '../../stores/session';
import PasswordPrompt from '../account/PasswordPrompt';

/** Asks for the password first if Firebase has dropped its sign-in. */
export default function WithServerSignIn({ children }) {
  return useSession((state) => state.needsPassword) ? <PasswordPrompt /> : children;
}
