export const apiStrings = {
  unreachable: 'Leafback can’t be reached. Check your connection and try again.',
  signedOut: 'You’ve been signed out. Sign in again to continue.',
  serverFailure: 'Leafback is having trouble right now. Please try again in a while.',
  byCode: {
    invalid_request: 'Leafback couldn’t accept that. Check what you entered and try again.',
    invalid_code: 'That code isn’t right. Check the latest email and try again.',
    code_expired: 'That code has expired. Ask for a new one.',
    forbidden: 'Only the tree’s owner can do that.',
    not_found: 'This is no longer available.',
    invalid_image: 'That photo couldn’t be read. Try another one.',
    member_limit_reached: 'This tree already has 100 people, which is the limit.',
    owner_cannot_leave: 'Hand the tree over to someone else before you leave it.',
    rate_limited: 'That was too many tries. Wait a few minutes, then try again.',
    mail_unavailable: 'We couldn’t send the email. Please try again in a few minutes.',
  },
};
