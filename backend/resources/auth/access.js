import { forbidden } from '../../refusal.js';

export const hasOnboarded = (user) =>
  user.role === 'moderator' || Boolean(user.role && user.name && user.locality && user.termsAcceptedAt);

/**
 * Lets in an active user. `roles` narrows that to those who have set up one of the roles, and
 * `evenWhen` widens it to any of 'onboarding', 'suspended' and 'deleted'.
 */
export function checkAccess(user, { roles, evenWhen = [] }) {
  if (user.status !== 'active' && !evenWhen.includes(user.status)) {
    throw forbidden(user.status === 'deleted' ? 'deletion_pending' : 'suspended');
  }
  if (!roles) return;
  if (!roles.includes(user.role)) throw forbidden(user.role ? 'forbidden' : 'onboarding');
  if (!hasOnboarded(user) && !evenWhen.includes('onboarding')) throw forbidden('onboarding');
}
