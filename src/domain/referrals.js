/** The server enforces the same limit. */
export const MAX_REFERRAL_COUNT = 5;

export function canAddReferral({ consent, referrals }) {
  return consent && referrals.length < MAX_REFERRAL_COUNT;
}

export function hasReferralTo({ referrals }, service) {
  return referrals.some(({ serviceId }) => serviceId === service.id);
}
