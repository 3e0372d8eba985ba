const RINGING = { icon: 'phone-ring', message: 'Your phone is about to ring', isActive: true };
const ENDED = { icon: 'phone-hangup', message: 'This transfer has ended', isActive: false };

/**
 * Returns the `{ icon, message, isActive }` of a transfer as the member `memberId` sees it.
 * Until `call` has loaded, the notification that opened the screen counts as current.
 */
export function getTransferState({ call, isGone, memberId }) {
  if (isGone) {
    return ENDED;
  }
  if (call?.transfer === undefined) {
    return RINGING;
  }
  const { status, rep } = call.transfer ?? {};
  const isOwnTransfer = rep?.id === memberId;

  if (status === 'ringing') {
    return isOwnTransfer ? RINGING : { ...RINGING, message: `Ringing ${rep.name}` };
  }
  if (status === 'accepted' && call.isLive) {
    const message = isOwnTransfer ? 'You’re on this call' : `${rep.name} took this call`;
    return { icon: 'phone-in-talk', message, isActive: true };
  }
  const message = {
    accepted: 'This call has ended',
    missed: 'This transfer was missed',
    cancelled: 'The caller hung up first',
  }[status];
  return message ? { ...ENDED, message } : ENDED;
}
