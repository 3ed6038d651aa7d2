export { handlePhotoRequest } from './photos/handlePhotoRequest';
export { deleteRecord } from './records/deleteRecord';
export { createTeam } from './teams/createTeam';
export { joinTeam } from './teams/joinTeam';
export { removeMember } from './teams/removeMember';
