import { changeJoinCode, createGroup, listGroups, updateGroup } from './groups';
import { askToTeach, handOverGroup } from './handOver';
import { joinGroup, leaveGroup, listMembers, removeMember, updateMember } from './members';

export {
  findAccess,
  memberOf,
  requireOpen,
  requireTeacher,
  sharesClass,
  teacherOf,
  teacherOfAll,
} from './access';
export { dismissClasses, renameInGroups, withdrawFromGroups } from './accountChanges';
export { addGroup } from './groups';
export { forTeacher, groups, listAccess, memberRow, members, toGroup } from './collections';
export { replaceTeacher } from './handOver';

export const groupHandlers = {
  listGroups,
  createGroup,
  joinGroup,
  updateGroup,
  changeJoinCode,
  handOverGroup,
  askToTeach,
  leaveGroup,
  listMembers,
  updateMember,
  removeMember,
};
