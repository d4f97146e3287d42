export { GroupFormScreen } from './GroupFormScreen';
export { GroupList } from './GroupList';
export { GroupScreen } from './GroupScreen';
export { JoinCode } from './JoinCode';
export { JoinGroupScreen } from './JoinGroupScreen';
export { TeacherRow } from './TeacherRow';
export * from './useGroups';
export { useMuteAction } from './useMuteAction';
export { WithGroup } from './WithGroup';
