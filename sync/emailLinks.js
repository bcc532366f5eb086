import {
  sendEmailVerification,
  sendSignInLinkToEmail,
  signInWithEmailLink,
  updatePassword,
  updateProfile,
} from 'firebase/auth';
import { config } from '../device/config';
import { auth } from '../firebase';
import { AppError } from '../utils/AppError';
import { identify, requireUser } from './auth';
import { rethrow } from './firebaseErrors';

const INVITATION_URL = `${config.webUrl}/invitation`;

/** The server goes by the token, which learns of a confirmation only when it is renewed. */
export async function isAddressConfirmed(userId) {
  const user = await requireUser(userId);
  const tokenSaysSo = async (refresh) =>
    (await user.getIdTokenResult(refresh).catch(rethrow)).claims.email_verified;
  return (await tokenSaysSo(false)) || tokenSaysSo(true);
}

export async function sendConfirmationLink(userId, language) {
  auth.languageCode = language;
  await sendEmailVerification(await requireUser(userId)).catch(rethrow);
}

export async function sendSignInLink(email, language) {
  auth.languageCode = language;
  const settings = { url: INVITATION_URL, handleCodeInApp: true };
  await sendSignInLinkToEmail(auth, email, settings).catch(rethrow);
}

// A link works once. Should the connection drop after that, a second try carries on from there.
let spentCode;

async function spendLink(email, oobCode) {
  if (oobCode === spentCode && auth.currentUser?.email === email.toLowerCase()) return;
  const query = new URLSearchParams({ mode: 'signIn', apiKey: config.firebase.apiKey, oobCode });
  await signInWithEmailLink(auth, email, `${INVITATION_URL}?${query}`).catch((cause) => {
    if (cause.code !== 'auth/invalid-email') rethrow(cause);
    throw new AppError('link_for_other_address', {}, { cause });
  });
  spentCode = oobCode;
}

/** Signs in by a mailed link, and sets the password, which shuts out anyone who took the address. */
export async function signInWithLink({ name, email, password }, oobCode) {
  await spendLink(email, oobCode);
  const user = await requireUser();
  await updatePassword(user, password).catch(rethrow);
  await updateProfile(user, { displayName: name }).catch(rethrow);
  return identify(user, { refresh: true });
}
