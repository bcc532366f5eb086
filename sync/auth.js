import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from 'firebase/auth';
import { auth } from '../firebase';
import { AppError } from '../utils/AppError';
import { rethrow } from './firebaseErrors';

/** Who the user is, and when the server last said so. */
export async function identify(user, { refresh = false } = {}) {
  const { claims } = await user.getIdTokenResult(refresh).catch(rethrow);
  return { user: { id: user.uid, email: user.email }, issuedAt: claims.iat * 1000 };
}

export async function signInWithPassword(email, password) {
  const { user } = await signInWithEmailAndPassword(auth, email, password).catch(rethrow);
  return identify(user);
}

export async function createAccount({ name, email, password }) {
  const { user } = await createUserWithEmailAndPassword(auth, email, password).catch(rethrow);
  await updateProfile(user, { displayName: name }).catch(rethrow);
  // The server reads the name from the token.
  return identify(user, { refresh: true });
}

export async function sendPasswordReset(email, language) {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    // The answer must not tell a stranger which addresses have an account.
    if (error.code !== 'auth/user-not-found') rethrow(error);
  }
}

export const forgetSignIn = () => signOut(auth);

/** Calls back on each new token with the user's id and a way to identify them, or with null. */
export const watchTokens = (listener) =>
  onIdTokenChanged(auth, (user) =>
    listener(user && { id: user.uid, identify: () => identify(user) }),
  );

/** Firebase's user. With `userId`, only that one will do: work goes up under its owner's name. */
export async function requireUser(userId) {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user || (userId && user.uid !== userId)) throw new AppError('signed_out');
  return user;
}

export const idToken = async (userId, { refresh = false } = {}) =>
  (await requireUser(userId)).getIdToken(refresh).catch(rethrow);
