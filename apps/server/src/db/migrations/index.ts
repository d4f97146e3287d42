import type { Migration } from 'kysely';
import * as firstRelease from './001-first-release';
import * as fieldEdits from './002-field-edits';
import * as limitsAndTeacherCode from './003-limits-and-teacher-code';
import * as memberNames from './004-member-names';
import * as rebuildIndexes from './005-rebuild-indexes';
import * as materialPosts from './006-material-posts';
import * as pictures from './007-pictures';
import * as termGrades from './008-term-grades';
import * as readMarksAndReports from './009-read-marks-and-reports';
import * as homeworkAndPhotos from './010-homework-and-photos';
import * as handOver from './011-hand-over';

/** Run in the order of their names. A released migration never changes: add the next one. */
export const migrations: Record<string, Migration> = {
  '001-first-release': firstRelease,
  '002-field-edits': fieldEdits,
  '003-limits-and-teacher-code': limitsAndTeacherCode,
  '004-member-names': memberNames,
  '005-rebuild-indexes': rebuildIndexes,
  '006-material-posts': materialPosts,
  '007-pictures': pictures,
  '008-term-grades': termGrades,
  '009-read-marks-and-reports': readMarksAndReports,
  '010-homework-and-photos': homeworkAndPhotos,
  '011-hand-over': handOver,
};
