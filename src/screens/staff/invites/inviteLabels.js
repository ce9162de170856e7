export const INVITE_BADGES = {
  open: {label: 'Open', tone: 'success'},
  used: {label: 'Used', tone: 'primary'},
  expired: {label: 'Expired', tone: 'neutral'},
  revoked: {label: 'Revoked', tone: 'danger'},
};

export function describeInviteState({status, expiresAt, usedByName}, formatInstant) {
  const expiry = formatInstant(expiresAt, 'dayAndTime');
  return {
    open: `Works once, until ${expiry}`,
    used: usedByName ? `Used by ${usedByName}` : 'Used, but the application no longer exists',
    expired: `Expired on ${expiry}`,
    revoked: 'No longer works',
  }[status];
}
