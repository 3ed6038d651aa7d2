import { randomInt } from 'node:crypto';

import { LIMITS } from '@/domain/limits';

/** Leaves out 0, O, 1, I and L, which look alike. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${LIMITS.inviteCodeLength}}$`);

export function generateInviteCode(): string {
  return Array.from({ length: LIMITS.inviteCodeLength }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** Ignores case, spaces and hyphens. Returns `null` if `text` cannot be an invite code. */
export function parseInviteCode(text: string): string | null {
  const inviteCode = text.replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE_PATTERN.test(inviteCode) ? inviteCode : null;
}
