import { seedGrades } from './grades';
import { seedGroups } from './groups';
import { seedHomework } from './homework';
import { seedMaterials } from './materials';
import { seedMessages } from './messages';
import { seedPeople } from './people';
import { seedSchedule } from './schedule';
import type { School } from './school';
import { seedWall } from './wall';

/** Fills an empty server through its API. */
export async function seedSchool(address: string): Promise<School> {
  const people = await seedPeople(address);
  const classes = await seedGroups(people);
  const school = { ...people, ...classes, ...(await seedMaterials(classes)) };
  await seedWall(school);
  await seedHomework(school);
  await seedMessages(school);
  await seedSchedule(school);
  await seedGrades(school);
  return school;
}
