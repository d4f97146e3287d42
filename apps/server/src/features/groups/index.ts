import { changeJoinCode, createGroup, listGroups, updateGroup } from './groups';
import { joinGroup, leaveGroup, listMembers, removeMember, updateMember } from './members';

export { findPlace, memberOf, requireOpen, sharesClass, teacherOf, teacherOfAll } from './access';
export { announceRenameToGroups, withdrawFromGroups } from './accountChanges';
export { placesOf, toGroup, type Place } from './places';
export { readMembers } from './memberRecords';

export const groupHandlers = {
  listGroups,
  createGroup,
  joinGroup,
  updateGroup,
  changeJoinCode,
  leaveGroup,
  listMembers,
  updateMember,
  removeMember,
};
