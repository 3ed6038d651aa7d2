import { LIMITS } from '@/domain/limits';

/** The refusals that the app shows to its users. */
export const MESSAGES = {
  signedOut: 'Sign in to continue.',
  notMember: 'You are not a member of this team.',
  notOwner: 'Only the team owner can do this.',
  missingTeamName: 'Enter a team name.',
  longTeamName: `A team name has at most ${LIMITS.maxNameLength} characters.`,
  unknownInviteCode: 'No team has this invite code. Check it with the team owner.',
  tooManyJoinFailures: 'Too many wrong invite codes. Try again in an hour.',
  ownerNotRemovable: 'The team owner cannot be removed.',
  recordNotFound: 'This record is not on the server.',
  staleDelete: 'This record was changed after you deleted it.',
  futureDelete: "This phone's clock is ahead. Check its date and time.",
  notUploader: 'Only the photographer can upload this photo.',
  photoNotRemovable: 'Only the photographer or the team owner can remove this photo.',
  photoNotFound: 'This photo is no longer on the server.',
  photoExists: 'An uploaded photo cannot be replaced.',
} as const;
